import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../ui/Button";
import { ModalLayer } from "../../ui/ModalLayer";
import { useDisclosure } from "../../ui/useDisclosure";
import { DeleteAccountView } from "./DeleteAccountView";

/** For a user without a company, who has no Settings screen. */
export function DeleteAccountButton(): ReactNode {
  const { t } = useTranslation();
  const { isOpen, open, close } = useDisclosure();
  return (
    <>
      <Button
        label={t("deletion.account.title")}
        variant="text"
        size="small"
        onPress={open}
      />
      {isOpen && (
        <ModalLayer onRequestClose={close}>
          <DeleteAccountView onClose={close} />
        </ModalLayer>
      )}
    </>
  );
}
