import { buffer } from "node:stream/consumers";
import { startLoopbackServer } from "./loopback-server";

function renderListPage(objectKeys, query) {
  const remainingKeys = objectKeys
    .filter(
      (key) =>
        key.startsWith(query.get("prefix")) &&
        key > (query.get("continuation-token") ?? ""),
    )
    .sort();
  const pageKeys = remainingKeys.slice(0, Number(query.get("max-keys")));
  const contents = pageKeys
    .map((key) => `<Contents><Key>${key}</Key></Contents>`)
    .join("");
  const continuation =
    remainingKeys.length > pageKeys.length
      ? `<IsTruncated>true</IsTruncated><NextContinuationToken>${pageKeys.at(-1)}</NextContinuationToken>`
      : "";
  return `<ListBucketResult>${contents}${continuation}</ListBucketResult>`;
}

/** A stand-in for one path-style S3 bucket. It does not check signatures. Returns the endpoint. */
export function startS3Server(bucket) {
  const objects = new Map();
  return startLoopbackServer(async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, "http://127.0.0.1");
    const objectKey = pathname.replace(`/${bucket}/`, "");

    if (request.method === "PUT") {
      objects.set(objectKey, await buffer(request));
      response.end();
    } else if (request.method === "DELETE") {
      objects.delete(objectKey);
      response.writeHead(204).end();
    } else if (searchParams.get("list-type") === "2") {
      response.end(renderListPage([...objects.keys()], searchParams));
    } else if (objects.has(objectKey)) {
      response.end(objects.get(objectKey));
    } else {
      response.writeHead(404).end("<Error><Code>NoSuchKey</Code></Error>");
    }
  });
}
