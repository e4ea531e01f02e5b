import { messageOf, Refusal } from "@partners/client/errors";
import { unwrap } from "@partners/client/http";
import { Upload } from "@partners/contracts/attachments";
import { ProblemBody } from "@partners/contracts/common";
import { randomUUID } from "expo-crypto";
import * as z from "zod";
import { createStore } from "zustand/vanilla";
import type { PickedFile } from "../../platform/file-types";
import { deviceFiles } from "../../platform/files";
import { perSession, type Session } from "../../session";
import { folderOf } from "./folders";

const StoredFile = z.object({
  id: z.string(),
  companyId: z.string(),
  uri: z.string(),
  fileName: z.string(),
  mimeType: z.string(),
  sizeBytes: z.number(),
  /** The server's id, once the file is ready there. */
  attachmentId: z.string().optional(),
});

export type PendingFile = z.infer<typeof StoredFile> & { progress: number; failure?: string };

/** The files of drafts and queued messages, by local id, from being picked until what carries them is sent. */
class Uploads {
  readonly store = createStore<Readonly<Record<string, PendingFile | undefined>>>(() => ({}));
  private readonly running = new Map<string, AbortController>();

  constructor(private readonly session: Session) {}

  async restore(): Promise<void> {
    const stored = await this.session.storage.find(/^company\/[^/]+\/upload\//, StoredFile);
    for (const file of stored.values()) {
      const failure = file.attachmentId ? undefined : "Upload interrupted";
      this.store.setState({ [file.id]: { ...file, progress: 0, failure } });
    }
  }

  async add(companyId: string, picked: PickedFile): Promise<string> {
    const id = randomUUID();
    const uri = await deviceFiles.keep(picked, folderOf(this.session, companyId, "uploads", id));
    await this.save({ ...picked, id, companyId, uri, progress: 0 });
    void this.start(id);
    return id;
  }

  /** Also retries a failed one. */
  async start(id: string): Promise<void> {
    const file = this.store.getState()[id];
    if (!file || file.attachmentId || this.running.has(id)) return;
    const control = new AbortController();
    const show = (change: Partial<PendingFile>): void => {
      if (!control.signal.aborted) this.store.setState({ [id]: { ...file, failure: undefined, ...change } });
    };
    this.running.set(id, control);
    show({ progress: 0 });
    try {
      if (!(await deviceFiles.has(file.uri))) return show({ failure: "No longer here. Attach it again." });
      const attachmentId = await this.transfer(file, control.signal, (progress) => show({ progress }));
      if (!control.signal.aborted) await this.save({ ...file, attachmentId, failure: undefined });
    } catch (error) {
      show({ failure: error instanceof Refusal ? messageOf(error) : "Upload failed" });
    } finally {
      this.running.delete(id);
    }
  }

  /** The server's ids of these files, or nothing while any of them is not ready. */
  attachmentIds(ids: readonly string[]): string[] | undefined {
    const ready = ids.flatMap((id) => this.store.getState()[id]?.attachmentId ?? []);
    return ready.length === ids.length ? ready : undefined;
  }

  /** For files that were sent, or taken off a draft. */
  discard(ids: readonly string[]): void {
    for (const id of ids) {
      const file = this.store.getState()[id];
      if (!file) continue;
      this.running.get(id)?.abort();
      this.store.setState({ [id]: undefined });
      deviceFiles.release(file.uri);
      void this.session.storage.company(file.companyId).remove(`upload/${id}`);
    }
  }

  discardAll(companyId?: string): void {
    const files = Object.values(this.store.getState());
    this.discard(files.flatMap((file) => (file && file.companyId === (companyId ?? file.companyId) ? file.id : [])));
  }

  private async save(file: PendingFile): Promise<void> {
    this.store.setState({ [file.id]: file });
    await this.session.storage.company(file.companyId).set(`upload/${file.id}`, StoredFile.parse(file));
  }

  private async transfer(file: PendingFile, signal: AbortSignal, onProgress: (part: number) => void): Promise<string> {
    const { companyId, fileName, mimeType, sizeBytes } = file;
    const json = { companyId, fileName, mimeType, sizeBytes };
    const { id, uploadUrl } = await unwrap(this.session.api.attachments.$post({ json }), Upload);
    const { status, body } = await deviceFiles.upload(file.uri, uploadUrl, { signal, onProgress });
    if (status !== 200) throw new Refusal(status, ProblemBody.parse(JSON.parse(body)).error);
    return id;
  }
}

export const uploadsOf = perSession((session) => new Uploads(session));
