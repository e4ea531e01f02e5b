import { join } from "node:path";
import type { Settings } from "../settings";
import { setupStep } from "../system/setup-error";
import { diskStorage } from "./disk";
import { s3Client, s3Storage } from "./s3";
import type { Storage } from "./storage";

export async function openStorage(settings: Settings): Promise<Storage> {
  if (!settings.S3_URL) return diskStorage(join(settings.DATA_DIR, "files"));
  const bucket = s3Client(settings.S3_URL, settings);
  await setupStep("Cannot read the bucket at S3_URL", () => bucket.list({ maxKeys: 1 }));
  return s3Storage(bucket);
}
