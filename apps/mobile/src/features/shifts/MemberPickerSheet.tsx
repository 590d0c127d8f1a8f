import type { Member } from "@tidyshift/domain/schemas/members";
import { useState, type ReactNode } from "react";
import { Avatar } from "../../ui/Avatar";
import { CheckRow } from "../../ui/CheckRow";
import { RecordPickerSheet } from "../../ui/RecordPickerSheet";
import { useMembers } from "../team/member-queries";

interface MemberPickerSheetProps {
  title: string;
  selectedId: string | undefined;
  onSelect: (member: Member) => void;
  onClose: () => void;
  footer?: ReactNode;
}

/** Picks one active member. The list is never empty, since it includes the user. */
export function MemberPickerSheet({
  title,
  selectedId,
  onSelect,
  onClose,
  footer,
}: MemberPickerSheetProps): ReactNode {
  const [search, setSearch] = useState("");

  return (
    <RecordPickerSheet
      title={title}
      query={useMembers(search, { isActive: true })}
      search={search}
      onSearch={setSearch}
      renderRow={(member) => (
        <CheckRow
          role="radio"
          leading={<Avatar name={member.name} />}
          title={member.name}
          isChecked={member.id === selectedId}
          onPress={() => {
            onClose();
            onSelect(member);
          }}
        />
      )}
      empty={null}
      footer={footer}
      onClose={onClose}
    />
  );
}
