export interface PickedFile {
  uri: string;
  fileName: string;
  mimeType: string;
  sizeBytes: number;
}

/** Folder names from the outside in: server, account, company and so on. */
export type Folder = readonly string[];

export interface Transfer {
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface DeviceFiles {
  /** Of the copy that a picker made, which can differ from the size that it reports. */
  sizeOf(picked: { uri: string; file?: Blob }): number;
  /** Takes a picker's temporary copy into the folder, and returns where it now is. */
  keep(file: PickedFile, folder: Folder): Promise<string>;
  /** Whether a kept file can still be read. */
  has(uri: string): Promise<boolean>;
  upload(uri: string, url: string, transfer: Transfer): Promise<{ status: number; body: string }>;
  /** Downloads the file unless the folder holds it already, and hands it to the system. */
  open(file: Omit<PickedFile, "uri">, folder: Folder, url: () => Promise<string>, transfer: Transfer): Promise<void>;
  /** Hands the system a file that the app has written itself. */
  offer(file: Pick<PickedFile, "fileName" | "mimeType">, folder: Folder, text: string): Promise<void>;
  release(uri: string): void;
  removeFolder(folder: Folder): void;
}
