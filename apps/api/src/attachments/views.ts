import type { Attachment } from "@partners/contracts/attachments";
import type { AttachmentRow } from "./schema";

export const attachmentView = (row: AttachmentRow): Attachment => ({
  id: row.id,
  companyId: row.companyId,
  fileName: row.fileName,
  mimeType: row.mimeType,
  sizeBytes: row.sizeBytes,
  uploadedBy: row.uploadedBy,
  state: row.storageKey ? "ready" : "uploading",
  thumbnail: row.thumbnail,
});
