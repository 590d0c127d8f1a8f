import WalletIcon from "lucide-react-native/icons/wallet";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { CheckRow } from "../../ui/CheckRow";
import { FieldError } from "../../ui/FieldError";
import { ListGroup } from "../../ui/ListGroup";
import { SectionHeader } from "../../ui/SectionHeader";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { SwitchRow } from "../../ui/SwitchRow";
import { Text } from "../../ui/Text";
import type { MemberForm } from "./member-form-schema";

const ROLES = ["cleaner", "manager", "owner"] as const;
// Below this width the three role names do not fit side by side in every language.
const MIN_SEGMENTED_WIDTH = 375;

/** Only owners may change these. */
export function RoleFields({
  form: { control },
}: {
  form: MemberForm;
}): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { field: role, fieldState } = useController({ control, name: "role" });
  const { field: financeAccess } = useController({
    control,
    name: "financeAccess",
  });
  const options = ROLES.map((value) => ({
    value,
    label: t(`team.roles.${value}`),
  }));

  return (
    <>
      <SectionHeader variant="label" title={t("team.role")} />
      {width / fontScale >= MIN_SEGMENTED_WIDTH ? (
        <SegmentedControl
          options={options}
          value={role.value}
          onChange={role.onChange}
        />
      ) : (
        <View role="radiogroup">
          <ListGroup>
            {options.map(({ value, label }) => (
              <CheckRow
                key={value}
                role="radio"
                title={label}
                isChecked={value === role.value}
                onPress={() => role.onChange(value)}
              />
            ))}
          </ListGroup>
        </View>
      )}
      <FieldError message={fieldState.error?.message} />
      <Text variant="bodySmall" color="textSecondary">
        {t(`team.roleHints.${role.value}`)}
      </Text>
      {role.value === "manager" && (
        <ListGroup>
          <SwitchRow
            icon={WalletIcon}
            title={t("team.financeAccess")}
            description={t("team.financeHint")}
            value={financeAccess.value ?? false}
            onChange={financeAccess.onChange}
          />
        </ListGroup>
      )}
    </>
  );
}
