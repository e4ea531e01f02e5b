import { FILE_TOO_LARGE, TOO_MANY_FILES } from "@partners/contracts/attachments";
import { limits } from "@partners/contracts/limits";
import { deviceFiles } from "../../platform/files";
import { useOnline, useSession } from "../../session";
import { useDialogs } from "../../ui";
import { formatSize } from "./FileRow";
import { pickFiles, type FileKind } from "./pick";
import { uploadsOf } from "./uploads";

interface Picker {
  open: () => void;
  /** Uploads need a connection. */
  disabled: boolean;
}

/** Offers document, photo and video. What is within the limits starts to upload, and `onAdded` gets its local ids. */
export function useAttachmentPicker(companyId: string, attached: number, onAdded: (fileIds: string[]) => void): Picker {
  const uploads = uploadsOf(useSession());
  const { choose, toast } = useDialogs();
  const room = limits.attachmentsPerItem - attached;

  async function add(kind: FileKind): Promise<void> {
    const picked = await pickFiles(kind, room);
    const tooLarge = picked.find((file) => file.sizeBytes > limits.attachmentBytes);
    const taken = picked.filter((file) => file.sizeBytes <= limits.attachmentBytes).slice(0, room);
    if (tooLarge) toast(`${tooLarge.fileName} is ${formatSize(tooLarge.sizeBytes)}. ${FILE_TOO_LARGE}.`);
    else if (taken.length < picked.length) toast(TOO_MANY_FILES);
    for (const file of picked) if (!taken.includes(file)) deviceFiles.release(file.uri);
    if (taken.length > 0) onAdded(await Promise.all(taken.map((file) => uploads.add(companyId, file))));
  }

  const from = (kind: FileKind) => () => add(kind).catch(() => toast("That file could not be read"));
  function open(): void {
    if (room <= 0) return toast(TOO_MANY_FILES);
    choose("Attach", [
      { label: "Document", icon: "file-text", onPress: from("document") },
      { label: "Photo", icon: "image", onPress: from("photo") },
      { label: "Video", icon: "video", onPress: from("video") },
    ]);
  }
  return { open, disabled: !useOnline() };
}
