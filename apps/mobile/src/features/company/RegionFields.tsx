import {
  formatTimezoneName,
  listTimezones,
} from "@tidyshift/domain/rules/regions";
import type { Company } from "@tidyshift/domain/schemas/companies";
import { LANGUAGE_NAMES } from "@tidyshift/locales/language-names";
import BanknoteIcon from "lucide-react-native/icons/banknote";
import ClockIcon from "lucide-react-native/icons/clock";
import LanguagesIcon from "lucide-react-native/icons/languages";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useLanguage } from "../../i18n/language";
import { LanguageSheet } from "../../i18n/LanguageSheet";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { OptionSheet } from "../../ui/OptionSheet";
import { useDisclosure } from "../../ui/useDisclosure";
import { formatCurrencyName, listCurrencyOptions } from "./currencies";

export type Region = Pick<Company, "currency" | "timezone" | "defaultLanguage">;

/** A company's currency, time zone and language, each with its picker. */
export function RegionFields({
  value,
  isOutlined,
  onChange,
}: {
  value: Region;
  isOutlined?: boolean;
  onChange: (region: Region) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const currencySheet = useDisclosure();
  const timezoneSheet = useDisclosure();
  const languageSheet = useDisclosure();

  return (
    <>
      <ListGroup inset="icon" isOutlined={isOutlined}>
        <ListRow
          icon={BanknoteIcon}
          title={t("company.currency")}
          value={formatCurrencyName(value.currency, language)}
          onPress={currencySheet.open}
        />
        <ListRow
          icon={ClockIcon}
          title={t("company.timezone")}
          value={formatTimezoneName(value.timezone)}
          onPress={timezoneSheet.open}
        />
        <ListRow
          icon={LanguagesIcon}
          title={t("common.language")}
          value={LANGUAGE_NAMES[value.defaultLanguage]}
          onPress={languageSheet.open}
        />
      </ListGroup>
      {currencySheet.isOpen && (
        <OptionSheet
          title={t("company.currency")}
          options={listCurrencyOptions(value.currency, language)}
          value={value.currency}
          onChange={(currency) => onChange({ ...value, currency })}
          onClose={currencySheet.close}
        />
      )}
      {timezoneSheet.isOpen && (
        <OptionSheet
          title={t("company.timezone")}
          options={listTimezones().map((timezone) => ({
            value: timezone,
            label: formatTimezoneName(timezone),
          }))}
          value={value.timezone}
          onChange={(timezone) => onChange({ ...value, timezone })}
          onClose={timezoneSheet.close}
        />
      )}
      {languageSheet.isOpen && (
        <LanguageSheet
          value={value.defaultLanguage}
          onChange={(defaultLanguage) =>
            onChange({ ...value, defaultLanguage })
          }
          onClose={languageSheet.close}
        />
      )}
    </>
  );
}
