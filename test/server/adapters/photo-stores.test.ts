import { buffer } from "node:stream/consumers";
import { createFakePhotoStore } from "@tidyshift/fakes/server/fake-photo-store";
import { createDirectoryPhotoStore } from "@tidyshift/server/adapters/directory-photo-store";
import { createS3PhotoStore } from "@tidyshift/server/adapters/s3-photo-store";
import { PhotoFileNotFoundError } from "@tidyshift/server/ports/photo-store";
import { describe, expect, test } from "vitest";
import { startS3Server } from "../../support/s3-server";
import { createTemporaryDirectory } from "../../support/temporary-directory";

const KEY = { companyId: "company-1", fileName: "photo.jpg" };
const BYTES = Buffer.from("ffd8ff000d0a80", "hex");

const STORE_FACTORIES = {
  fake: createFakePhotoStore,
  directory: async () =>
    createDirectoryPhotoStore(await createTemporaryDirectory()),
  S3: async () =>
    createS3PhotoStore({
      bucket: "photos",
      region: "eu-central-1",
      endpoint: await startS3Server("photos"),
      credentials: {
        accessKeyId: "test-key-id",
        secretAccessKey: "test-secret",
      },
    }),
};

describe.for(Object.entries(STORE_FACTORIES))("%s store", ([, createStore]) => {
  test("streams the bytes that were written", async () => {
    const store = await createStore();

    await store.writeFile(KEY, BYTES);

    expect(await buffer(await store.openFile(KEY))).toEqual(BYTES);
  });

  test("rejects the read of a deleted file", async () => {
    const store = await createStore();
    await store.writeFile(KEY, BYTES);

    await store.deleteFile(KEY);

    await expect(store.openFile(KEY)).rejects.toThrow(PhotoFileNotFoundError);
  });

  test("deletes all 60 files of a company and none of another", async () => {
    const store = await createStore();
    const keys = Array.from({ length: 60 }, (_, index) => ({
      ...KEY,
      fileName: `${index}.jpg`,
    }));
    const otherKey = { ...KEY, companyId: "company-10" };
    await Promise.all(
      [...keys, otherKey].map((key) => store.writeFile(key, BYTES)),
    );

    await store.deleteCompanyFiles(KEY.companyId);

    await expect(
      Promise.any(keys.map((key) => store.openFile(key))),
    ).rejects.toThrow();
    expect(await buffer(await store.openFile(otherKey))).toEqual(BYTES);
  });

  test("resolves the deletion of a company without files", async () => {
    const store = await createStore();

    await expect(
      store.deleteCompanyFiles(KEY.companyId),
    ).resolves.toBeUndefined();
  });
});
