import type { Member } from "@tidyshift/domain/schemas/members";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../../ui/Avatar";
import { ValueRow } from "../../ui/FieldRow";
import { ListGroup } from "../../ui/ListGroup";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/tokens";
import { useDisclosure } from "../../ui/useDisclosure";
import { MemberPickerSheet } from "../shifts/MemberPickerSheet";

interface AbsentMemberFieldProps {
  /** If given, the field shows this member and offers no choice. */
  fixedName: string | undefined;
  error: string | undefined;
  onChange: (memberId: string) => void;
}

export function AbsentMemberField({
  fixedName,
  error,
  onChange,
}: AbsentMemberFieldProps): ReactNode {
  const { t } = useTranslation();
  const picker = useDisclosure();
  const [member, setMember] = useState<Member>();

  function selectMember(selectedMember: Member): void {
    setMember(selectedMember);
    onChange(selectedMember.id);
  }

  if (fixedName !== undefined) {
    return (
      <View style={styles.member}>
        <Avatar name={fixedName} size={48} />
        <Text variant="title2">{fixedName}</Text>
      </View>
    );
  }
  return (
    <>
      <ListGroup>
        <ValueRow
          label={t("absences.member")}
          value={member?.name}
          error={error}
          onPress={picker.open}
        />
      </ListGroup>
      {picker.isOpen && (
        <MemberPickerSheet
          title={t("absences.member")}
          selectedId={member?.id}
          onSelect={selectMember}
          onClose={picker.close}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  member: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
