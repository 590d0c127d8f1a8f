import type { Readable } from "node:stream";
import {
  DeleteObjectCommand,
  GetObjectCommand,
  NoSuchKey,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
  type S3ClientConfig,
} from "@aws-sdk/client-s3";
import {
  PhotoFileNotFoundError,
  type PhotoKey,
  type PhotoStore,
} from "../ports/photo-store";

const S3_TIMEOUT_MILLISECONDS = 8000;
// The objects of one page are deleted concurrently. The client has 50 sockets, which uploads need too.
const DELETION_PAGE_SIZE = 25;

interface S3PhotoStoreOptions {
  bucket: string;
  region: string;
  /** The URL of an S3-compatible service. Defaults to Amazon S3. */
  endpoint?: string;
  /** Defaults to the AWS SDK's credential chain. */
  credentials?: S3ClientConfig["credentials"];
}

function toObjectKey({ companyId, fileName }: PhotoKey): string {
  return `${companyId}/${fileName}`;
}

export function createS3PhotoStore({
  bucket,
  region,
  endpoint,
  credentials,
}: S3PhotoStoreOptions): PhotoStore {
  const client = new S3Client({
    region,
    endpoint,
    credentials,
    forcePathStyle: endpoint !== undefined,
    // Several S3-compatible services reject the checksum headers that the SDK sends by default.
    requestChecksumCalculation: "WHEN_REQUIRED",
    responseChecksumValidation: "WHEN_REQUIRED",
    requestHandler: {
      connectionTimeout: S3_TIMEOUT_MILLISECONDS,
      socketTimeout: S3_TIMEOUT_MILLISECONDS,
    },
  });

  async function deleteObject(objectKey: string | undefined): Promise<void> {
    await client.send(
      new DeleteObjectCommand({ Bucket: bucket, Key: objectKey }),
    );
  }

  return {
    async writeFile(key, bytes) {
      await client.send(
        new PutObjectCommand({
          Bucket: bucket,
          Key: toObjectKey(key),
          Body: bytes,
          ContentType: "image/jpeg",
        }),
      );
    },
    async openFile(key) {
      try {
        const response = await client.send(
          new GetObjectCommand({ Bucket: bucket, Key: toObjectKey(key) }),
        );
        // The declared type also covers the SDK's browser build.
        return response.Body as Readable;
      } catch (error) {
        throw error instanceof NoSuchKey
          ? new PhotoFileNotFoundError(`No object with key ${toObjectKey(key)}`)
          : error;
      }
    },
    deleteFile: (key) => deleteObject(toObjectKey(key)),
    async deleteCompanyFiles(companyId) {
      const pages = paginateListObjectsV2(
        { client, pageSize: DELETION_PAGE_SIZE },
        { Bucket: bucket, Prefix: `${companyId}/` },
      );
      for await (const { Contents: objects = [] } of pages) {
        await Promise.all(objects.map((object) => deleteObject(object.Key)));
      }
    },
  };
}
