import { screen } from "@testing-library/react-native";
import { readSignInCode } from "../support/emails";
import { createTestServer, openApp } from "../support/mobile/app";
import { fillField, pressButton } from "../support/mobile/interactions";

const EMAIL = "marta@example.com";

test("shows the empty dashboard after a new user signs up and creates a company", async () => {
  const server = await createTestServer();
  await openApp(server);
  await fillField("Work email", EMAIL);
  await pressButton("Send code");
  await screen.findByText("Check your email");
  await fillField("6-digit code", readSignInCode(server, EMAIL));
  await fillField("Company name", "Blistavo d.o.o.");
  await fillField("Your name", "Marta Kovač");

  await pressButton("Create company");

  expect(await screen.findByText("Add your first site")).toBeOnTheScreen();
  expect(screen.getByText("Blistavo d.o.o.")).toBeOnTheScreen();
});
