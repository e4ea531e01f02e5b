import { Caller, type Json } from "./caller";

/** Uploads a file whole, and returns the ready attachment. */
export async function upload(
  person: Caller,
  companyId: string,
  fileName: string,
  content: string | Uint8Array = fileName,
  mimeType = "application/pdf",
): Promise<Json> {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  const { uploadUrl } = await person.post("/attachments", { companyId, fileName, mimeType, sizeBytes: bytes.length });
  return new Caller(person.url).put(uploadUrl, bytes);
}
