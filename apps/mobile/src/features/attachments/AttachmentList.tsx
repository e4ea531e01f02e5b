import { messageOf } from "@partners/client/errors";
import { unwrap } from "@partners/client/http";
import { type Attachment, Download } from "@partners/contracts/attachments";
import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { deviceFiles } from "../../platform/files";
import { companyKey, type Session, useSession } from "../../session";
import { radius, space, themedStyles } from "../../theme";
import { Icon, Stack, Touchable, useDialogs } from "../../ui";
import { FILE_WIDTH, FileRow } from "./FileRow";
import { folderOf } from "./folders";

const THUMBNAIL_SIDE = 240;
/** Well within the ten minutes for which the server honours a link. */
const LINK_FRESH_MS = 4 * 60_000;

const fetchLinks = ({ api }: Session, id: string): Promise<Download> =>
  unwrap(api.attachments[":id"].$get({ param: { id } }), Download);

export function AttachmentList({ attachments }: { attachments: readonly Attachment[] }): ReactElement | null {
  const styles = useStyles();
  if (attachments.length === 0) return null;
  return (
    <Stack gap="xs" style={styles.list}>
      {attachments.map((file) => (
        <SentFile key={file.id} file={file} />
      ))}
    </Stack>
  );
}

function SentFile({ file }: { file: Attachment }): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const { toast } = useDialogs();
  const [progress, setProgress] = useState<number>();
  function open(): void {
    if (progress !== undefined) return;
    setProgress(0);
    // A folder for each file, so that two of one name keep apart.
    const folder = folderOf(session, file.companyId, "downloads", file.id);
    const link = async (): Promise<string> => (await fetchLinks(session, file.id)).downloadUrl ?? "";
    void deviceFiles
      .open(file, folder, link, { signal: session.signal, onProgress: setProgress })
      .catch((error: unknown) => toast(messageOf(error)))
      .finally(() => setProgress(undefined));
  }
  return (
    <Touchable onPress={open} style={styles.file}>
      {file.thumbnail ? <Thumbnail file={file} {...file.thumbnail} /> : null}
      <FileRow file={file} progress={progress}>
        <View style={styles.download}>
          <Icon name="download" size={18} label="Open" />
        </View>
      </FileRow>
    </Touchable>
  );
}

/** Has its size before the picture arrives, so that the list does not jump. */
function Thumbnail({ file, width, height }: { file: Attachment; width: number; height: number }): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const { data: uri } = useQuery({
    queryKey: companyKey(file.companyId, "thumbnail", file.id),
    queryFn: async () => (await fetchLinks(session, file.id)).thumbnailUrl,
    staleTime: LINK_FRESH_MS,
    gcTime: LINK_FRESH_MS,
    meta: { persist: false },
  });
  const scale = Math.min(1, THUMBNAIL_SIDE / Math.max(width, height));
  return (
    <Image
      source={uri ? { uri, cacheKey: file.id } : null}
      recyclingKey={file.id}
      // The library's disk cache cannot be purged by company.
      cachePolicy="memory"
      accessibilityLabel="Preview"
      style={[styles.thumbnail, { width: width * scale, height: height * scale }]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  list: { marginTop: space.xs },
  file: { maxWidth: FILE_WIDTH, gap: space.xs, borderRadius: radius.field },
  download: { paddingRight: space.sm },
  thumbnail: { maxWidth: "100%", borderRadius: radius.field, backgroundColor: colors.pressed },
}));
