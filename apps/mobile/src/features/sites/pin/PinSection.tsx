import type { ReactNode } from "react";
import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { BottomSheet } from "../../../ui/BottomSheet";
import { Button } from "../../../ui/Button";
import { FieldError } from "../../../ui/FieldError";
import { ListGroup } from "../../../ui/ListGroup";
import { ScrollIntoView } from "../../../ui/ScrollIntoView";
import { useDisclosure } from "../../../ui/useDisclosure";
import { AddressNotice } from "./AddressNotice";
import { PinEditor, type PinEditorProps } from "./PinEditor";

export function PinSection(props: PinEditorProps): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: props.form.control, name: "pin" });
  const mapSheet = useDisclosure();
  return (
    <>
      {props.controls.notice && (
        <ScrollIntoView key={props.controls.notice.kind}>
          <AddressNotice {...props} />
        </ScrollIntoView>
      )}
      {errors.pin && <FieldError message={t("sites.pinRequired")} />}
      <ListGroup>
        <PinEditor {...props} onExpand={mapSheet.open} />
      </ListGroup>
      {mapSheet.isOpen && (
        <BottomSheet
          title={t("sites.map.title")}
          size="full"
          footer={<Button label={t("common.done")} onPress={mapSheet.close} />}
          onClose={mapSheet.close}
        >
          <PinEditor {...props} />
        </BottomSheet>
      )}
    </>
  );
}
