import { LANGUAGES, type Language } from "@tidyshift/domain/languages";
import { LANGUAGE_NAMES } from "@tidyshift/locales/language-names";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { OptionSheet } from "../ui/OptionSheet";

const OPTIONS = LANGUAGES.map((language) => ({
  value: language,
  label: LANGUAGE_NAMES[language],
}));

interface LanguageSheetProps {
  value: Language | undefined;
  onChange: (language: Language) => void;
  onClose: () => void;
}

export function LanguageSheet(props: LanguageSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <OptionSheet title={t("common.language")} options={OPTIONS} {...props} />
  );
}
