import { screen, waitFor } from "@testing-library/react-native";
import { appMessages } from "@tidyshift/locales/app-messages.generated";
import { createI18n } from "@tidyshift/locales/translator";
import { Info } from "luxon";
import { pressButton, pressControl } from "./interactions";

export const { t } = createI18n("app", appMessages, "hr");

const TEXT_PROPS = [
  "accessibilityHint",
  "accessibilityLabel",
  "aria-label",
  "placeholder",
];
const PLACEHOLDER_PATTERN = /{{\w+}}/;
const MESSAGE_KEY_PATTERN = new RegExp(
  `\\b(${Object.keys(appMessages.en).join("|")})\\.[a-z]`,
);
const ENGLISH_DATE_NAMES = ["short", "long"].flatMap((length) => [
  ...Info.weekdays(length, { locale: "en" }),
  ...Info.months(length, { locale: "en" }),
]);

function listMessages(messages) {
  return typeof messages === "string"
    ? [messages]
    : Object.values(messages).flatMap(listMessages);
}

/** Matches `message` with any value in its placeholders. */
function createMessagePattern(message) {
  const escapedParts = message
    .split(PLACEHOLDER_PATTERN)
    .map((part) => part.replace(/[$()*+.?[\\\]^{|}]/g, "\\$&"));
  return new RegExp(`^${escapedParts.join(".+")}$`);
}

function hasLiteralWord(message) {
  return message.split(PLACEHOLDER_PATTERN).some((part) => /[a-z]/i.test(part));
}

// The test site's name is also an example value in the English import template.
const ALLOWED_TEXTS = new Set([
  ...listMessages(appMessages.hr),
  "Lumen Offices",
]);
const UNTRANSLATED_PATTERNS = [
  MESSAGE_KEY_PATTERN,
  PLACEHOLDER_PATTERN,
  // `\b` is ASCII-only, so it would end a word inside "Marža".
  new RegExp(`\\b(${ENGLISH_DATE_NAMES.join("|")})(?!\\p{L})`, "u"),
  ...listMessages(appMessages.en)
    .filter((message) => !ALLOWED_TEXTS.has(message))
    .filter(hasLiteralWord)
    .map(createMessagePattern),
];

function listTexts(element) {
  if (typeof element === "string") {
    return [element];
  }
  const propTexts = TEXT_PROPS.map((name) => element.props[name]).filter(
    (value) => typeof value === "string",
  );
  return [...propTexts, ...element.children.flatMap(listTexts)];
}

/** Returns the rendered texts, labels and placeholders that hold an English message, weekday or month, or a message key. */
export function listUntranslatedTexts() {
  // Rows and their labels join several messages with these separators.
  const texts = listTexts(screen.root).flatMap((text) => [
    text,
    ...text.split(/ · |, /),
  ]);
  return [...new Set(texts)].filter((text) =>
    UNTRANSLATED_PATTERNS.some((pattern) => pattern.test(text.trim())),
  );
}

/** Waits until the screen shows `expectedText` and has loaded, then checks all of its text. */
export async function expectCroatianScreen(expectedText) {
  await screen.findAllByText(expectedText);
  await waitFor(() =>
    expect(screen.queryAllByLabelText(t("common.loading")).length).toBe(0),
  );
  expect(listUntranslatedTexts()).toEqual([]);
}

/** Presses the button whose name starts with `buttonName`, and checks the screen that opens. */
export async function visitScreen(buttonName, expectedText) {
  await pressButton(
    buttonName instanceof RegExp ? buttonName : new RegExp(`^${buttonName}`),
  );
  await expectCroatianScreen(expectedText);
}

export async function visitTab(tabName, expectedText) {
  await pressControl("tab", tabName);
  await expectCroatianScreen(expectedText);
}

/** Requires the Settings screen to be open in English. */
export async function switchToCroatian() {
  await pressButton("Language");
  await pressControl("radio", "Hrvatski");
  await expectCroatianScreen(t("settings.account"));
}
