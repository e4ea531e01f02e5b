import * as z from "zod";
import { Id } from "./common";
import { limits } from "./limits";
import { line, requiredLine } from "./text";

export const FILE_TOO_LARGE = `A file can be at most ${limits.attachmentBytes / 2 ** 20} MB`;
export const TOO_MANY_FILES = `You can attach at most ${limits.attachmentsPerItem} files`;

export const AttachmentIds = z
  .array(Id)
  .max(limits.attachmentsPerItem, TOO_MANY_FILES)
  .refine((ids) => new Set(ids).size === ids.length, "A file is attached twice");

export const UploadInput = z.object({
  companyId: Id,
  fileName: requiredLine("The file name", limits.fileName),
  mimeType: line("The file type", 255).transform((type) => type || "application/octet-stream"),
  sizeBytes: z.int("The size must be a whole number of bytes").min(0).max(limits.attachmentBytes, FILE_TOO_LARGE),
});
export type UploadInput = z.infer<typeof UploadInput>;

export const Attachment = z.object({
  id: Id,
  companyId: Id,
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
  uploadedBy: Id.describe("A card id"),
  state: z.enum(["uploading", "ready"]),
  thumbnail: z.object({ width: z.number(), height: z.number() }).nullable(),
});
export type Attachment = z.infer<typeof Attachment>;

export const Upload = Attachment.extend({ uploadUrl: z.string().describe("PUT exactly the declared bytes here") });
export type Upload = z.infer<typeof Upload>;

export const Download = Attachment.extend({
  downloadUrl: z.string().nullable().describe("Good for minutes. Null until the file is ready"),
  thumbnailUrl: z.string().nullable(),
});
export type Download = z.infer<typeof Download>;
