import type { ReactNode } from "react";
import { useStackNavigation } from "../../navigation/routes";
import { DeleteAccountView } from "./DeleteAccountView";

export function DeleteAccountScreen(): ReactNode {
  const navigation = useStackNavigation();
  return <DeleteAccountView onClose={() => navigation.goBack()} />;
}
