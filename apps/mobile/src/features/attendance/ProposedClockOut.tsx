import { capitalizeText } from "@tidyshift/locales/formatters";
import CheckIcon from "lucide-react-native/icons/check";
import SmartphoneIcon from "lucide-react-native/icons/smartphone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormatters } from "../../i18n/FormattersProvider";
import { Button } from "../../ui/Button";
import { IconTile } from "../../ui/IconTile";
import { ListGroup } from "../../ui/ListGroup";
import { ListRow } from "../../ui/ListRow";
import { spacing } from "../../ui/tokens";
import { useAcceptClockOut } from "./time-entry-queries";

/** Offers a clock-out that the phone sent too late to apply by itself. */
export function ProposedClockOut({
  timeEntryId,
  clockOutAt,
}: {
  timeEntryId: string;
  clockOutAt: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const acceptAction = useAcceptClockOut(timeEntryId, clockOutAt);

  return (
    <ListGroup>
      <View>
        <ListRow
          leading={<IconTile icon={SmartphoneIcon} />}
          title={t("attendance.proposal.title")}
          subtitle={capitalizeText(
            `${formatDate(clockOutAt, "short")}, ${formatTime(clockOutAt)}`,
          )}
        />
        <Button
          label={t("attendance.proposal.accept")}
          icon={CheckIcon}
          variant="neutral"
          size="small"
          isLoading={acceptAction.isPending}
          onPress={acceptAction.run}
          style={styles.button}
        />
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
