import { randomUUID } from "node:crypto";
import { MAX_PHOTO_BYTES } from "@tidyshift/domain/limits";
import sharp from "sharp";
import { expect } from "vitest";
import { uploadTestPhoto } from "../../support/photos";
import {
  createStaffedCompany,
  createTestCompany,
  signIn,
} from "../../support/scenarios";
import { test } from "../../support/server-test";

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: "teal" } });
}

async function readMetadata(user, photoId, size = "full") {
  return sharp(await user.get(`/photos/${photoId}?size=${size}`)).metadata();
}

test.for(["jpeg", "png", "webp"])(
  "stores a %s upload as JPEG",
  async (format, { server }) => {
    const { owner } = await createTestCompany(server);
    const bytes = await createImage(40, 30).toFormat(format).toBuffer();

    const photoId = await uploadTestPhoto(owner, {
      bytes,
      contentType: `image/${format}`,
    });

    expect(await readMetadata(owner, photoId)).toMatchObject({
      format: "jpeg",
      width: 40,
      height: 30,
    });
  },
);

test.for(["full", "thumbnail"])(
  "rotates the %s size upright",
  async (size, { server }) => {
    const { owner } = await createTestCompany(server);
    const bytes = await createImage(40, 30)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const photoId = await uploadTestPhoto(owner, { bytes });

    expect(await readMetadata(owner, photoId, size)).toMatchObject({
      width: 30,
      height: 40,
    });
  },
);

test.for(["full", "thumbnail"])(
  "strips the EXIF data from the %s size",
  async (size, { server }) => {
    const { owner } = await createTestCompany(server);
    const bytes = await createImage(40, 30)
      .withExif({
        IFD3: { GPSLatitudeRef: "N", GPSLatitude: "52/1 31/1 12/1" },
      })
      .jpeg()
      .toBuffer();

    const photoId = await uploadTestPhoto(owner, { bytes });

    expect((await readMetadata(owner, photoId, size)).exif).toBeUndefined();
  },
);

test.for([
  ["full", 2048],
  ["thumbnail", 480],
])("scales the %s size to %i pixels", async ([size, width], { server }) => {
  const { owner } = await createTestCompany(server);
  const bytes = await createImage(3000, 1500).jpeg().toBuffer();

  const photoId = await uploadTestPhoto(owner, { bytes });

  expect(await readMetadata(owner, photoId, size)).toMatchObject({
    width,
    height: width / 2,
  });
});

test("keeps the first image when an id is uploaded again", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);
  const id = await uploadTestPhoto(owner, {
    bytes: await createImage(40, 30).png().toBuffer(),
  });

  await uploadTestPhoto(owner, {
    id,
    bytes: await createImage(10, 10).png().toBuffer(),
  });

  expect(await readMetadata(owner, id)).toMatchObject({ width: 40 });
});

test("stores one photo and one thumbnail for concurrent uploads of an id", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);
  const id = randomUUID();

  await Promise.all([1, 2, 3].map(() => uploadTestPhoto(owner, { id })));

  expect(server.photoStore.files.size).toBe(2);
});

test("stores a photo that is sent again after the photo store failed", async ({
  server,
}) => {
  const { owner } = await createTestCompany(server);
  const id = randomUUID();
  server.photoStore.isAvailable = false;
  await expect(uploadTestPhoto(owner, { id })).rejects.toMatchObject({
    status: 503,
  });
  server.photoStore.isAvailable = true;

  await uploadTestPhoto(owner, { id });

  expect(await readMetadata(owner, id)).toMatchObject({ format: "jpeg" });
});

test("refuses the id of another member's photo", async ({ server }) => {
  const { owner, cleaner } = await createStaffedCompany(server);
  const id = await uploadTestPhoto(owner);

  await expect(uploadTestPhoto(cleaner, { id })).rejects.toMatchObject({
    code: "id_conflict",
  });
});

test("accepts an upload from a deactivated member", async ({ server }) => {
  const { owner, cleaner } = await createStaffedCompany(server);
  await owner.delete(`/members/${cleaner.memberId}`);
  const id = randomUUID();

  expect(await uploadTestPhoto(cleaner, { id })).toBe(id);
});

test("refuses an upload from a portal client", async ({ server }) => {
  const { client } = await createStaffedCompany(server);
  const contact = await signIn(server, client.contactEmail);

  await expect(uploadTestPhoto(contact)).rejects.toMatchObject({ status: 403 });
});

test.for([
  ["an empty body", () => Buffer.alloc(0)],
  [
    "SVG",
    () =>
      Buffer.from(
        '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      ),
  ],
  ["GIF", () => createImage(9, 9).gif().toBuffer()],
  ["a JPEG signature alone", () => Buffer.from("ffd8ff", "hex")],
  [
    "a truncated JPEG",
    async () =>
      (await createImage(900, 900).jpeg().toBuffer()).subarray(0, 2000),
  ],
])("refuses %s", async ([, createBytes], { server }) => {
  const { owner } = await createTestCompany(server);

  await expect(
    uploadTestPhoto(owner, { bytes: await createBytes() }),
  ).rejects.toMatchObject({
    code: "invalid_photo",
  });
});

test("refuses an unsupported content type", async ({ server }) => {
  const { owner } = await createTestCompany(server);

  await expect(
    uploadTestPhoto(owner, { contentType: "image/heic" }),
  ).rejects.toMatchObject({ status: 415 });
});

test("refuses a request without a body", async ({ server }) => {
  const { owner } = await createTestCompany(server);

  await expect(owner.put(`/photos/${randomUUID()}`)).rejects.toMatchObject({
    status: 400,
  });
});

test("accepts exactly 50 megapixels", async ({ server }) => {
  const { owner } = await createTestCompany(server);
  const bytes = await createImage(10_000, 5000)
    .jpeg({ optimiseCoding: false })
    .toBuffer();

  const photoId = await uploadTestPhoto(owner, { bytes });

  expect(await readMetadata(owner, photoId)).toMatchObject({ width: 2048 });
});

test("refuses more than 50 megapixels", async ({ server }) => {
  const { owner } = await createTestCompany(server);
  const bytes = await createImage(10_000, 5001)
    .jpeg({ optimiseCoding: false })
    .toBuffer();

  await expect(uploadTestPhoto(owner, { bytes })).rejects.toMatchObject({
    code: "photo_too_large",
  });
});

test("accepts a file of exactly 15 MB", async ({ server }) => {
  const { owner } = await createTestCompany(server);
  const bytes = Buffer.concat(
    [await createImage(40, 30).jpeg().toBuffer()],
    MAX_PHOTO_BYTES,
  );

  const photoId = await uploadTestPhoto(owner, { bytes });

  expect(await readMetadata(owner, photoId)).toMatchObject({ width: 40 });
});

test("refuses a file over 15 MB", async ({ server }) => {
  const { owner } = await createTestCompany(server);

  await expect(
    uploadTestPhoto(owner, { bytes: Buffer.alloc(MAX_PHOTO_BYTES + 1) }),
  ).rejects.toMatchObject({ code: "payload_too_large" });
});
