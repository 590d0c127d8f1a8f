import { buffer } from "node:stream/consumers";
import { fromBufferPromise } from "yauzl";
import { ZipFile } from "yazl";

export function zipFiles(textsByFileName) {
  const archive = new ZipFile();
  for (const [fileName, text] of Object.entries(textsByFileName)) {
    archive.addBuffer(Buffer.from(text), fileName);
  }
  archive.end();
  return buffer(archive.outputStream);
}

export async function unzipFiles(bytes) {
  const archive = await fromBufferPromise(bytes);
  const textsByFileName = {};
  for await (const entry of archive.eachEntry()) {
    textsByFileName[entry.fileName] = String(
      await buffer(await archive.openReadStreamPromise(entry)),
    );
  }
  return textsByFileName;
}
