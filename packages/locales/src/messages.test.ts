import { LANGUAGES } from "@tidyshift/domain/languages";
import { describe, expect, test } from "vitest";
import { appMessages } from "./app-messages.generated";
import { serverMessages } from "./server-messages.generated";

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listEntries(messages, prefix = "") {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[`${prefix}${key}`, value]]
      : listEntries(value, `${prefix}${key}.`),
  );
}

function getMessages(language) {
  return Object.fromEntries(
    listEntries({
      app: appMessages[language],
      server: serverMessages[language],
    }),
  );
}

/** A singular form may spell its count out. */
function listPlaceholders(message) {
  return [...new Set(message.match(/{{(?!count}})[^}]+}}|<\/?\w+>/g))]
    .sort()
    .join();
}

describe.for(LANGUAGES)("%s", (language) => {
  const englishMessages = getMessages("en");
  const messages = getMessages(language);

  test("has every key, in each plural form of the language", () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expectedKeys = Object.keys(englishMessages).flatMap((key) =>
      pluralCategories.map((category) =>
        key.replace(PLURAL_SUFFIX, `_${category}`),
      ),
    );

    expect(Object.keys(messages).sort()).toEqual(
      [...new Set(expectedKeys)].sort(),
    );
  });

  test("has the placeholders of the English messages", () => {
    const mismatchedKeys = Object.keys(messages).filter(
      (key) =>
        listPlaceholders(messages[key]) !==
        listPlaceholders(englishMessages[key.replace(PLURAL_SUFFIX, "_other")]),
    );

    expect(mismatchedKeys).toEqual([]);
  });

  test("has no empty message", () => {
    expect(
      Object.keys(messages).filter((key) => messages[key].trim() === ""),
    ).toEqual([]);
  });
});
