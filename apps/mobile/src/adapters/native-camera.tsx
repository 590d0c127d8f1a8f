import {
  CameraView,
  Camera as ExpoCamera,
  type CameraCapturedPicture,
} from "expo-camera";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { useImperativeHandle, useRef, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Bytes, Camera, ViewfinderProps } from "../ports/photos";
import { toPermissionState } from "./permission-state";
import { MAX_PHOTO_EDGE_PIXELS, PHOTO_QUALITY } from "./photo-settings";

/** Higher than `PHOTO_QUALITY`, because the picture is compressed again after resizing. */
const CAPTURE_QUALITY = 0.9;

async function readResizedPicture({
  uri,
  width,
  height,
}: CameraCapturedPicture): Promise<Bytes> {
  const size =
    width >= height
      ? { width: Math.min(width, MAX_PHOTO_EDGE_PIXELS) }
      : { height: Math.min(height, MAX_PHOTO_EDGE_PIXELS) };
  const image = await ImageManipulator.manipulate(uri)
    .resize(size)
    .renderAsync();
  const savedImage = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: PHOTO_QUALITY,
  });
  const resizedFile = new File(savedImage.uri);
  const bytes = await resizedFile.bytes();
  image.release();
  resizedFile.delete();
  new File(uri).delete();
  return bytes;
}

function NativeViewfinder({
  ref,
  isTorchOn,
  onReady,
  onError,
}: ViewfinderProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (cameraRef.current === null) {
        throw new Error("takePhoto requires a mounted CameraView");
      }
      return readResizedPicture(
        await cameraRef.current.takePictureAsync({ quality: CAPTURE_QUALITY }),
      );
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const nativeCamera: Camera = {
  getAccess: async () =>
    toPermissionState(await ExpoCamera.getCameraPermissionsAsync()),
  requestAccess: async () =>
    toPermissionState(await ExpoCamera.requestCameraPermissionsAsync()),
  Viewfinder: NativeViewfinder,
};
