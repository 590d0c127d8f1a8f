import { screen } from "@testing-library/react-native";
import { createTestServer, openApp } from "../support/mobile/app";
import {
  fillField,
  pressButton,
  pressControl,
} from "../support/mobile/interactions";
import { createTestCompany } from "../support/scenarios";

afterEach(() => jest.restoreAllMocks());

test("offers a retry when a save reaches the 10-second timeout", async () => {
  const server = await createTestServer();
  const { owner } = await createTestCompany(server);
  await openApp(server, owner);
  await pressControl("tab", "Sites");
  await pressControl("radio", "Clients");
  await pressButton("Add client");
  await fillField("Client name", "Vita d.o.o.");
  await fillField("Email", "office@vita.example");
  const createTimeout = jest
    .spyOn(AbortSignal, "timeout")
    .mockImplementation(() => AbortSignal.abort());

  await pressButton("Save client");

  expect(
    await screen.findByText(/No answer from the server/),
  ).toBeOnTheScreen();
  expect(screen.getByText("Try again")).toBeOnTheScreen();
  expect(createTimeout).toHaveBeenCalledWith(10_000);
});
