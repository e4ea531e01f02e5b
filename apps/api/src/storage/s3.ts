import { S3Client } from "bun";
import type { Settings } from "../settings";
import type { Storage } from "./storage";
import { streamOf } from "./stream-of";

const PART_BYTES = 5 * 1024 * 1024;

export function s3Client(bucketUrl: string, settings: Settings): S3Client {
  const { origin, pathname } = new URL(bucketUrl);
  return new S3Client({
    endpoint: origin,
    bucket: pathname.replaceAll("/", ""),
    region: settings.S3_REGION,
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
  });
}

/** Bytes pass through the server both ways, so the bucket stays private and every download rechecks access. */
export function s3Storage(bucket: S3Client): Storage {
  return {
    async write(key, source) {
      const body = source instanceof Uint8Array ? source : new Response(streamOf(source));
      await bucket.write(key, body, { partSize: PART_BYTES, queueSize: 2 });
    },
    async read(key, range) {
      const file = bucket.file(key);
      if (!(await file.exists())) return undefined;
      return (range ? file.slice(range.start, range.end) : file).stream();
    },
    remove: (key) => bucket.delete(key),
    async *keys() {
      let continuationToken: string | undefined;
      do {
        const page = await bucket.list({ continuationToken });
        yield* (page.contents ?? []).map(({ key }) => key);
        continuationToken = page.nextContinuationToken;
      } while (continuationToken);
    },
  };
}
