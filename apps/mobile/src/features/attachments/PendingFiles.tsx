import type { ReactElement } from "react";
import { useStore } from "zustand";
import { useOnline, useSession } from "../../session";
import { IconButton, Stack } from "../../ui";
import { FileRow } from "./FileRow";
import { uploadsOf } from "./uploads";

interface Props {
  fileIds: readonly string[];
  /** Gives each file a remove button. The upload is already discarded when this is called. */
  onRemove?: (fileId: string) => void;
}

export function PendingFiles({ fileIds, onRemove }: Props): ReactElement | null {
  if (fileIds.length === 0) return null;
  return (
    <Stack gap="xs">
      {fileIds.map((id) => (
        <PendingRow key={id} id={id} onRemove={onRemove} />
      ))}
    </Stack>
  );
}

function PendingRow({ id, onRemove }: { id: string; onRemove: Props["onRemove"] }): ReactElement | null {
  const uploads = uploadsOf(useSession());
  const file = useStore(uploads.store, (files) => files[id]);
  const online = useOnline();
  if (!file) return null;
  const remove = (): void => {
    uploads.discard([id]);
    onRemove?.(id);
  };
  return (
    <FileRow
      file={file}
      failure={file.failure}
      progress={file.attachmentId || file.failure ? undefined : file.progress}
    >
      {file.failure ? (
        <IconButton
          icon="rotate-cw"
          label={`Retry ${file.fileName}`}
          disabled={!online}
          onPress={() => uploads.start(id)}
        />
      ) : null}
      {onRemove ? <IconButton icon="x" label={`Remove ${file.fileName}`} color="muted" onPress={remove} /> : null}
    </FileRow>
  );
}

/** Whether every one of the files has finished uploading. */
export function useFilesReady(fileIds: readonly string[]): boolean {
  return useStore(uploadsOf(useSession()).store, (files) => fileIds.every((id) => files[id]?.attachmentId));
}
