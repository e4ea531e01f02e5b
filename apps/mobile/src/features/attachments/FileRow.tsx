import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { radius, space, themedStyles } from "../../theme";
import { Icon, type IconName, Text } from "../../ui";

export function formatSize(bytes: number): string {
  if (bytes < 1024) return `${bytes} B`;
  return bytes < 2 ** 20 ? `${Math.round(bytes / 1024)} KB` : `${Math.ceil((bytes / 2 ** 20) * 10) / 10} MB`;
}

export const FILE_WIDTH = 320;

const ICONS: Record<string, IconName> = { image: "image", video: "video" };

interface Props {
  file: { fileName: string; mimeType: string; sizeBytes: number };
  /** From 0 to 1, while it is being transferred. */
  progress?: number;
  failure?: string;
  children?: ReactNode;
}

export function FileRow({ file, progress, failure, children }: Props): ReactElement {
  const styles = useStyles();
  const percent = progress === undefined ? undefined : Math.round(progress * 100);
  const size = formatSize(file.sizeBytes);
  return (
    <View style={styles.row}>
      <Icon
        name={failure ? "circle-alert" : (ICONS[file.mimeType.replace(/\/.*/, "")] ?? "file-text")}
        color={failure ? "errorText" : "accentText"}
        size={24}
      />
      <View style={styles.words}>
        <Text variant="secondary" bold numberOfLines={1} ellipsizeMode="middle">
          {file.fileName}
        </Text>
        <Text variant="meta" color={failure ? "errorText" : "muted"} role={failure ? "alert" : undefined}>
          {failure ?? (percent === undefined ? size : `${percent}% of ${size}`)}
        </Text>
      </View>
      {children}
      {percent === undefined ? null : (
        <View
          role="progressbar"
          aria-label={file.fileName}
          aria-valuenow={percent}
          style={[styles.bar, { width: `${percent}%` }]}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 52,
    maxWidth: FILE_WIDTH,
    paddingLeft: space.md,
    paddingRight: space.xs,
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
  },
  words: { flex: 1, paddingHorizontal: space.md, paddingVertical: space.xs },
  bar: { position: "absolute", left: 0, bottom: 0, height: 3, backgroundColor: colors.accentText },
}));
