import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ListGroup } from "./ListGroup";
import { ListRow } from "./ListRow";
import { useDisclosure } from "./useDisclosure";

interface DestructiveRowProps {
  icon: LucideIcon;
  title: string;
  renderSheet: (onClose: () => void) => ReactNode;
}

/** A destructive action in a group of its own. Pressing it opens the sheet that confirms the action. */
export function DestructiveRow({
  icon,
  title,
  renderSheet,
}: DestructiveRowProps): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <ListGroup>
        <ListRow
          icon={icon}
          title={title}
          variant="danger"
          onPress={sheet.open}
        />
      </ListGroup>
      {sheet.isOpen && renderSheet(sheet.close)}
    </>
  );
}
