import { hasVisibleCharacter } from "@partners/contracts/text";
import * as z from "zod";
import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";
import { perSession, type Session, useSession } from "../../session";
import type { Purge } from "../../session/session";
import { uploadsOf } from "../attachments/uploads";

export interface DraftTarget {
  companyId: string;
  /** Losing this team discards the draft. */
  teamId?: string | null;
  /** Tells the company's drafts apart, such as "chat/ID". */
  name: string;
}

const StoredDraft = z.object({
  companyId: z.string(),
  teamId: z.string().nullish(),
  name: z.string(),
  text: z.string(),
  fileIds: z.array(z.string()),
});
type StoredDraft = z.infer<typeof StoredDraft>;

export type Draft = Pick<StoredDraft, "text" | "fileIds">;

const EMPTY: Draft = { text: "", fileIds: [] };
const keyOf = ({ companyId, name }: DraftTarget): string => `company/${companyId}/draft/${name}`;

export const hasContent = ({ text, fileIds }: Draft): boolean => hasVisibleCharacter(text) || fileIds.length > 0;

export function isPurged(purge: Purge, { companyId, teamId }: Omit<DraftTarget, "name">): boolean {
  if (purge.scope === "account") return true;
  return purge.companyId === companyId && (purge.scope === "company" || purge.teamIds.includes(teamId ?? ""));
}

const draftsOf = perSession(() => createStore<Readonly<Record<string, StoredDraft | undefined>>>(() => ({})));

function editDraft(session: Session, target: DraftTarget, edit: (draft: Draft) => Partial<Draft>): void {
  const key = keyOf(target);
  const current = draftsOf(session).getState()[key] ?? EMPTY;
  const edited = { ...current, ...target, ...edit(current) };
  const draft = edited.text || edited.fileIds.length > 0 ? edited : undefined;
  draftsOf(session).setState({ [key]: draft });
  (draft ? session.storage.set(key, draft) : session.storage.remove(key)).catch(console.warn);
}

/** What has been written for one place. It outlives the screen and the app. */
export function useDraft(target: DraftTarget): [Draft, (edit: (draft: Draft) => Partial<Draft>) => void] {
  const session = useSession();
  const draft = useStore(draftsOf(session), (drafts) => drafts[keyOf(target)]);
  return [draft ?? EMPTY, (edit) => editDraft(session, target, edit)];
}

export function attachDrafts(session: Session): void {
  const drafts = draftsOf(session);
  const all = (): StoredDraft[] => Object.values(drafts.getState()).filter((draft) => draft !== undefined);
  void session.storage
    .find(/^company\/[^/]+\/draft\//, StoredDraft)
    .then((stored) => drafts.setState((typed) => ({ ...Object.fromEntries(stored), ...typed })));
  session.countUnsentWith(
    (companyId) =>
      all().filter((draft) => draft.companyId === (companyId ?? draft.companyId) && hasContent(draft)).length,
  );
  session.onPurge((purge) => {
    for (const draft of all().filter((candidate) => isPurged(purge, candidate))) {
      uploadsOf(session).discard(draft.fileIds);
      editDraft(session, draft, () => EMPTY);
    }
  });
}
