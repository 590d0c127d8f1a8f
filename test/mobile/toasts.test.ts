import { act, screen } from "@testing-library/react-native";
import { FullWindowOverlay } from "react-native-screens";
import { toast } from "sonner-native";
import { createTestServer, openApp } from "../support/mobile/app";

test("shows a toast without the overlay that confines VoiceOver to it", async () => {
  await openApp(await createTestServer());
  await screen.findByText("Sign in or get started");

  act(() => void toast.success("Saved"));

  await screen.findByText("Saved");
  expect(screen.UNSAFE_queryAllByType(FullWindowOverlay).length).toBe(0);
});
