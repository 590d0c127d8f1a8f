import { nativeFetch } from "@tidyshift/mobile/src/adapters/native-fetch";
import { readFileResponse } from "@tidyshift/mobile/src/api/api-client";
import { NetworkError } from "@tidyshift/mobile/src/api/api-error";
import { loadPhoto } from "@tidyshift/mobile/src/features/photos/photo-transfer";

/** What Expo's fetch gives on Android when the connection breaks after three bytes. */
async function downloadPartialFile(headers) {
  return {
    data: new Uint8Array([0xff, 0xd8, 0xff]).buffer,
    response: { ok: true, headers: new Headers(headers) },
  };
}

test("rejects a response that arrives as its request is aborted", async () => {
  const controller = new AbortController();
  globalThis.fetch = async () => {
    controller.abort();
    return { ok: true };
  };

  await expect(
    nativeFetch("/v1/me", { signal: controller.signal }),
  ).rejects.toThrow("aborted");
});

test("rejects a download that is shorter than its Content-Length", async () => {
  await expect(
    readFileResponse(downloadPartialFile({ "content-length": "9" })),
  ).rejects.toThrow(NetworkError);
});

test("does not cache a partial photo", async () => {
  const directory = { findUri: () => null, write: jest.fn() };

  const download = loadPhoto(
    { cachedPhotos: directory, queuedPhotos: directory },
    { transferApi: { GET: () => downloadPartialFile() } },
    { companyId: "company", photoId: "photo" },
    "full",
  );

  await expect(download).rejects.toThrow(NetworkError);
  expect(directory.write).not.toHaveBeenCalled();
});
