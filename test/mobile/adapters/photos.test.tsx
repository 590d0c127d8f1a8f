import { render } from "@testing-library/react-native";
import { nativeCamera } from "@tidyshift/mobile/src/adapters/native-camera";
import { createNativePhotoDirectory } from "@tidyshift/mobile/src/adapters/native-photo-directory";
import { nativePhotoLibrary } from "@tidyshift/mobile/src/adapters/native-photo-library";
import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { createRef } from "react";
import ImageCropPicker from "react-native-image-crop-picker";

jest.mock("react-native-image-crop-picker", () => ({ openPicker: jest.fn() }));
jest.mock("expo-camera", () => ({ CameraView: "CameraView" }));
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg" },
}));

const BYTES = new Uint8Array([1, 2, 3]);

function writeCacheFile(name) {
  const file = new File(Paths.cache, name);
  file.write(BYTES);
  return file.uri;
}

test("stores a queued photo in the document directory", async () => {
  const directory = createNativePhotoDirectory("document", "queued-photos");

  const uri = directory.write("first", BYTES);

  expect(uri).toBe(new File(Paths.document, "queued-photos", "first.jpg").uri);
  expect(await directory.read("first")).toEqual(BYTES);
});

test("finds no URI for a removed photo", () => {
  const directory = createNativePhotoDirectory("cache", "photos");
  directory.write("second", BYTES);

  directory.remove("second");

  expect(directory.findUri("second")).toBeNull();
});

test.each([
  ["E_PICKER_CANCELLED", []],
  ["E_NO_LIBRARY_PERMISSION", "denied"],
])("reports the picker's %s as %j", async (code, expected) => {
  ImageCropPicker.openPicker.mockRejectedValue({ code });

  expect(await nativePhotoLibrary.pickPhotos(5)).toEqual(expected);
});

test("reads picked files with or without a scheme, up to the limit", async () => {
  const uri = writeCacheFile("picked.jpg");
  ImageCropPicker.openPicker.mockResolvedValue([
    { path: uri },
    { path: uri.replace("file://", "") },
    { path: uri },
  ]);

  expect(await nativePhotoLibrary.pickPhotos(2)).toEqual([BYTES, BYTES]);
});

test("resizes a portrait picture to 1600 pixels on its long edge", async () => {
  const image = {
    saveAsync: async () => ({ uri: writeCacheFile("resized.jpg") }),
    release: jest.fn(),
  };
  const resize = jest.fn(() => ({ renderAsync: async () => image }));
  ImageManipulator.manipulate.mockReturnValue({ resize });
  const cameraView = {
    takePictureAsync: async () => ({
      uri: writeCacheFile("original.jpg"),
      width: 3000,
      height: 4000,
    }),
  };
  const ref = createRef();
  render(<nativeCamera.Viewfinder ref={ref} />, {
    createNodeMock: () => cameraView,
  });

  expect(await ref.current.takePhoto()).toEqual(BYTES);
  expect(resize).toHaveBeenCalledWith({ height: 1600 });
});
