/** Opens the app as an owner or manager, and then an item of the More tab. */
export async function openMoreMenuItem({ phone, t }, manager, itemKey) {
  await phone.open(manager);
  await phone.press(t("tabs.more"), "tab");
  await phone.press(t(`more.${itemKey}`));
}
