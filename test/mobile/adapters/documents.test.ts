import { nativeDocuments } from "@tidyshift/mobile/src/adapters/native-documents";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({ File: jest.fn() }));
jest.mock("expo-sharing", () => ({}));

const BYTES = new Uint8Array([1, 2, 3]);

function mockPickedCopy() {
  const copy = {
    size: BYTES.length,
    bytes: jest.fn().mockResolvedValue(BYTES),
    delete: jest.fn(),
  };
  File.mockImplementation(() => copy);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: "team.csv", uri: "file:///cache/1.csv" }],
  });
  return copy;
}

test("reads the picked file and deletes its cached copy", async () => {
  const copy = mockPickedCopy();

  expect(await nativeDocuments.pick(3)).toEqual({
    name: "team.csv",
    bytes: BYTES,
  });
  expect(copy.delete).toHaveBeenCalled();
});

test("does not read a file over maxBytes", async () => {
  const copy = mockPickedCopy();

  expect(await nativeDocuments.pick(2)).toEqual({
    name: "team.csv",
    bytes: null,
  });
  expect(copy.bytes).not.toHaveBeenCalled();
});

test("returns null when the picker is canceled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeDocuments.pick(3)).toBeNull();
});
