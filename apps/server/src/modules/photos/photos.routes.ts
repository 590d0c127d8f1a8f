import { Readable } from "node:stream";
import {
  photoQuerySchema,
  photoSchema,
} from "@tidyshift/domain/schemas/photos";
import type { FastifyRequest } from "fastify";
import { z } from "zod";
import { ApiError } from "../../http/api-error";
import {
  recordParamsSchema,
  type RouteDependencies,
  type Router,
} from "../../http/routing";
import { getVisiblePhoto } from "./photo-access";
import { deletePhotoFiles, sendPhoto, writePhotoFiles } from "./photo-files";
import { processPhoto } from "./photo-processing";
import { recordRepeatedUpload, recordUpload } from "./photos.service";
import { withUploadFile } from "./upload-file";

// The bytes decide the format, because pickers label files by their extension.
const UPLOAD_CONTENT_TYPES = [
  "image/jpeg",
  "image/png",
  "image/webp",
  "application/octet-stream",
];

const imageBytesSchema = z
  .custom<Readable>(
    (body) => body instanceof Readable,
    "must be the bytes of an image",
  )
  .meta({ type: "string", format: "binary" });

async function storeUpload(
  { withCompanyForSync, photoStore }: RouteDependencies,
  request: FastifyRequest<{ Params: { companyId: string; id: string } }>,
  filePath: string,
): Promise<void> {
  const { companyId, id } = request.params;
  const isRepeated = await withCompanyForSync(request, (context) =>
    recordRepeatedUpload(context, id),
  );
  if (isRepeated) {
    return;
  }

  // The files are written first, so that a recorded photo always has them.
  const images = await processPhoto(filePath);
  const location = await writePhotoFiles(photoStore, companyId, images);
  const isRecorded = await withCompanyForSync(request, (context) =>
    recordUpload(context, id, location.storageId),
  ).catch(async (error: unknown) => {
    // The company may have been deleted meanwhile. After any other error the commit may have succeeded.
    if (error instanceof ApiError) {
      await deletePhotoFiles(photoStore, location);
    }
    throw error;
  });
  if (!isRecorded) {
    await deletePhotoFiles(photoStore, location);
  }
}

function registerUploadRoute(
  router: Router,
  dependencies: RouteDependencies,
): void {
  router.removeAllContentTypeParsers();
  router.addContentTypeParser(UPLOAD_CONTENT_TYPES, (_request, body, done) =>
    done(null, body),
  );

  router.put(
    "/photos/:id",
    {
      schema: {
        summary: "Upload a photo; repeating the request keeps the first image",
        consumes: UPLOAD_CONTENT_TYPES,
        params: recordParamsSchema,
        body: imageBytesSchema,
        response: { 200: photoSchema },
      },
    },
    async (request) => {
      await withUploadFile(request.body, (filePath) =>
        storeUpload(dependencies, request, filePath),
      );
      return { id: request.params.id };
    },
  );
}

export function registerPhotoRoutes(
  router: Router,
  dependencies: RouteDependencies,
): void {
  const { withCompany, photoStore } = dependencies;

  // A nested scope keeps the upload's body parser from applying to other routes.
  void router.register((scope, _options, done) => {
    registerUploadRoute(scope, dependencies);
    done();
  });

  router.get(
    "/photos/:id",
    {
      schema: {
        summary: "Get a photo or its thumbnail as JPEG",
        params: recordParamsSchema,
        querystring: photoQuerySchema,
      },
    },
    async (request, reply) => {
      const photo = await withCompany(request, (context) =>
        getVisiblePhoto(context, request.params.id),
      );
      await sendPhoto(reply, photoStore, photo, request.query.size);
    },
  );
}
