import { openApp } from "./app";
import { pressButton, pressControl } from "./interactions";

/** Launches the app as an owner or manager, opens an item of the More tab and returns the phone. */
export async function openMoreMenuItem(server, manager, itemName) {
  const device = await openApp(server, manager);
  await pressControl("tab", "More");
  await pressButton(new RegExp(`^${itemName}`));
  return device;
}
