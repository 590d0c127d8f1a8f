import {
  MAX_FINISH_PHOTOS,
  MAX_LONG_TEXT_LENGTH,
} from "@tidyshift/domain/limits";
import { removeUnstorableCharacters } from "@tidyshift/domain/schemas/fields";
import CameraIcon from "lucide-react-native/icons/camera";
import EyeIcon from "lucide-react-native/icons/eye";
import PenLineIcon from "lucide-react-native/icons/pen-line";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useQueueEvent } from "../../outbox/useQueueEvent";
import { BottomSheet } from "../../ui/BottomSheet";
import { Button } from "../../ui/Button";
import { IconText } from "../../ui/IconText";
import { ListRow } from "../../ui/ListRow";
import { SectionHeader } from "../../ui/SectionHeader";
import { TextField } from "../../ui/TextField";
import { useDisclosure } from "../../ui/useDisclosure";
import type { RunningShift } from "../my-schedule/own-schedule";
import { CameraLayer } from "../photos/CameraLayer";
import { PhotoGrid } from "../photos/PhotoGrid";
import { useFinishDraft } from "./finish-draft";

/** Opens the sheet for the finish note and the finish photos. */
export function FinishNoteRow({ shift, timeEntry }: RunningShift): ReactNode {
  const { t } = useTranslation();
  const { draft, updateDraft } = useFinishDraft(timeEntry.id);
  const queueEvent = useQueueEvent(shift);
  const sheet = useDisclosure();
  const camera = useDisclosure();
  const ownPhotoIds = draft.photoIds.filter((photoId) =>
    shift.finishPhotoIds.includes(photoId),
  );
  const canAddPhoto = shift.finishPhotoIds.length < MAX_FINISH_PHOTOS;
  const hasContent = draft.note.trim() !== "" || ownPhotoIds.length > 0;

  async function addPhoto(photoId: string): Promise<void> {
    if (await queueEvent({ type: "finishPhoto", photoId })) {
      updateDraft({ photoIds: [...draft.photoIds, photoId] });
    }
  }

  return (
    <>
      <ListRow
        icon={PenLineIcon}
        iconColor="primary"
        title={t("myShift.finishNoteAndPhotos")}
        value={t(hasContent ? "myShift.added" : "common.optional")}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <BottomSheet
          title={t("myShift.finishNoteAndPhotos")}
          onClose={sheet.close}
          footer={<Button label={t("common.done")} onPress={sheet.close} />}
        >
          <TextField
            label={t("myShift.finishNote")}
            placeholder={t("myShift.finishNotePlaceholder")}
            multiline
            maxLength={MAX_LONG_TEXT_LENGTH}
            value={draft.note}
            onChangeText={(note) =>
              updateDraft({ note: removeUnstorableCharacters(note) })
            }
          />
          <SectionHeader
            variant="label"
            title={t("myShift.finishPhotos")}
            detail={t("myShift.countOf", {
              number: shift.finishPhotoIds.length,
              total: MAX_FINISH_PHOTOS,
            })}
          />
          <PhotoGrid
            photoIds={ownPhotoIds}
            onRemove={(photoId) =>
              void queueEvent({ type: "finishPhotoRemoval", photoId })
            }
            addAction={
              canAddPhoto
                ? {
                    label: t("camera.takePhoto"),
                    icon: CameraIcon,
                    onPress: camera.open,
                  }
                : undefined
            }
          />
          <IconText icon={EyeIcon}>{t("myShift.finishVisibility")}</IconText>
          {camera.isOpen && (
            <CameraLayer
              onPhoto={(photoId) => void addPhoto(photoId)}
              onClose={camera.close}
            />
          )}
        </BottomSheet>
      )}
    </>
  );
}
