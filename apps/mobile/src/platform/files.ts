import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import sanitize from "sanitize-filename";
import type { DeviceFiles, Folder } from "./file-types";

const directoryOf = (folder: Folder): Directory =>
  new Directory(Paths.cache, "files", ...folder.map((name) => name.replace(/\W/g, "_")));

function fileIn(folder: Folder, name: string): File {
  const directory = directoryOf(folder);
  directory.create({ intermediates: true, idempotent: true });
  // The library leaves brackets in a name unescaped, and Android then refuses the address.
  return new File(Paths.join(directory, "/") + encodeURIComponent(sanitize(name, { replacement: "_" }) || "file"));
}

/** iOS moves the app's folders with each update, so an address that was stored may name their old place. */
const fileAt = (uri: string): File => new File(uri.replace(/^.*\/Library\/Caches\//, () => Paths.cache.uri));

export const deviceFiles: DeviceFiles = {
  sizeOf: ({ uri }) => new File(uri).size,
  async keep({ uri }, folder) {
    const kept = fileIn(folder, "upload");
    await new File(uri).move(kept);
    return kept.uri;
  },
  has: async (uri) => fileAt(uri).exists,
  upload: (uri, url, { signal, onProgress }) =>
    fileAt(uri).upload(url, {
      httpMethod: "PUT",
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / Math.max(1, totalBytes)),
    }),
  async open({ fileName, mimeType, sizeBytes }, folder, url, { signal, onProgress }) {
    const file = fileIn(folder, fileName);
    // On Android an interrupted download leaves a short file behind.
    if (!file.exists || file.size !== sizeBytes) {
      await File.downloadFileAsync(await url(), file, {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten / Math.max(1, sizeBytes)),
      });
    }
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
  async offer({ fileName, mimeType }, folder, text) {
    const file = fileIn(folder, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
  release(uri) {
    const file = fileAt(uri);
    if (file.exists) file.delete();
  },
  removeFolder(folder) {
    const directory = directoryOf(folder);
    if (directory.exists) directory.delete();
  },
};
