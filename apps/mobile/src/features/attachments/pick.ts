import { getDocumentAsync } from "expo-document-picker";
import { launchImageLibraryAsync, UIImagePickerPreferredAssetRepresentationMode } from "expo-image-picker";
import type { PickedFile } from "../../platform/file-types";
import { deviceFiles } from "../../platform/files";

export type FileKind = "document" | "photo" | "video";

interface Asset {
  uri: string;
  mimeType?: string;
  /** Only in a browser. */
  file?: File;
}

const describe = ({ uri, mimeType, file }: Asset, name: string | null | undefined): PickedFile => ({
  uri,
  fileName: name ?? uri.slice(uri.lastIndexOf("/") + 1),
  mimeType: mimeType ?? "",
  sizeBytes: deviceFiles.sizeOf({ uri, file }),
});

export async function pickFiles(kind: FileKind, selectionLimit: number): Promise<PickedFile[]> {
  if (kind === "document") {
    const { assets } = await getDocumentAsync({ multiple: true, base64: false });
    return assets?.map((asset) => describe(asset, asset.name)) ?? [];
  }
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: kind === "photo" ? "images" : "videos",
    allowsMultipleSelection: true,
    selectionLimit,
    // Asks iOS for JPEG in place of HEIC, which other people's devices may not show.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return assets?.map((asset) => describe(asset, asset.fileName)) ?? [];
}
