import type { Language } from "@tidyshift/domain/languages";
import { LANGUAGE_NAMES } from "@tidyshift/locales/language-names";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { LanguageSheet } from "../i18n/LanguageSheet";
import { ValueRow } from "../ui/FieldRow";
import { useDisclosure } from "../ui/useDisclosure";

/** A FieldRow that opens the language picker. */
export function LanguageRow({
  value,
  onChange,
}: {
  value: Language;
  onChange: (language: Language) => void;
}): ReactNode {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  return (
    <>
      <ValueRow
        label={t("common.language")}
        value={LANGUAGE_NAMES[value]}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <LanguageSheet
          value={value}
          onChange={onChange}
          onClose={sheet.close}
        />
      )}
    </>
  );
}
