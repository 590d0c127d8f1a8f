import { MAX_SITE_PHOTOS } from "@tidyshift/domain/limits";
import { useRef, useState } from "react";
import { useSession } from "../../auth/auth-context";
import { useMembership } from "../../auth/membership-context";
import type { Bytes } from "../../ports/photos";
import { usePorts } from "../../ports/ports";
import { uploadPhoto } from "../photos/photo-transfer";
import type { SiteForm } from "./site-form-schema";

export const PHOTO_ERROR_FIELDS = {
  invalid_photo: "photoIds",
  photo_too_large: "photoIds",
  photo_unavailable: "photoIds",
} as const;

export interface SitePhotoPicker {
  status: "idle" | "picking" | "denied" | "failed";
  pickPhotos: () => void;
  /** Uploads those of `photoIds` that the server does not have yet. */
  uploadPickedPhotos: (photoIds: string[]) => Promise<void>;
}

export function useSitePhotoPicker(form: SiteForm): SitePhotoPicker {
  const { photoLibrary, cachedPhotos, generateId } = usePorts();
  const session = useSession();
  const { companyId } = useMembership();
  const [status, setStatus] = useState<SitePhotoPicker["status"]>("idle");
  // The system may clear cachedPhotos at any time, so the bytes stay in memory until they are uploaded.
  const pendingUploadsRef = useRef(new Map<string, Bytes>());

  function addPhoto(bytes: Bytes): void {
    const photoId = generateId();
    cachedPhotos.write(photoId, bytes);
    pendingUploadsRef.current.set(photoId, bytes);
    form.setValue("photoIds", [...form.getValues("photoIds"), photoId], {
      shouldDirty: true,
    });
  }

  async function pickPhotos(): Promise<void> {
    setStatus("picking");
    const photos = await photoLibrary.pickPhotos(
      MAX_SITE_PHOTOS - form.getValues("photoIds").length,
    );
    if (photos === "denied") {
      setStatus("denied");
      return;
    }
    photos.forEach(addPhoto);
    setStatus("idle");
  }

  async function uploadPickedPhotos(photoIds: string[]): Promise<void> {
    for (const photoId of photoIds) {
      const bytes = pendingUploadsRef.current.get(photoId);
      if (bytes) {
        await uploadPhoto(session, { companyId, photoId }, bytes);
        pendingUploadsRef.current.delete(photoId);
      }
    }
  }

  return {
    status,
    pickPhotos: () => void pickPhotos().catch(() => setStatus("failed")),
    uploadPickedPhotos,
  };
}
