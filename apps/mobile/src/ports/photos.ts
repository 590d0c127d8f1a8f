import type { ComponentType, Ref } from "react";
import type { PermissionState } from "./permission-state";

export type Bytes = Uint8Array<ArrayBuffer>;

/** A directory of JPEG files. Store a file's name, never its URI: that changes when iOS updates the app. */
export interface PhotoDirectory {
  findUri: (name: string) => string | null;
  /** Returns the file's URI. Throws if the storage is full. */
  write: (name: string, bytes: Bytes) => string;
  read: (name: string) => Promise<Bytes>;
  remove: (name: string) => void;
  removeAll: () => void;
}

export interface PhotoLibrary {
  /** Resolves to resized JPEGs, and to none if the user cancels. */
  pickPhotos: (maxCount: number) => Promise<Bytes[] | "denied">;
}

export interface CameraHandle {
  /** Resolves to a resized JPEG. */
  takePhoto: () => Promise<Bytes>;
}

/** The viewfinder fills its parent. */
export interface ViewfinderProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface Camera {
  getAccess: () => Promise<PermissionState>;
  requestAccess: () => Promise<PermissionState>;
  Viewfinder: ComponentType<ViewfinderProps>;
}
