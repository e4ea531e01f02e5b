import type { DeviceFiles } from "./file-types";

const readBlob = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

/** A browser keeps nothing for the app: a picked file lasts as long as the page, and downloads are the person's own. */
export const deviceFiles: DeviceFiles = {
  sizeOf: ({ file }) => file?.size ?? 0,
  keep: async ({ uri }) => uri,
  has: (uri) =>
    fetch(uri).then(
      async (response) => response.body?.cancel().then(() => true) ?? true,
      () => false,
    ),
  async upload(uri, url, { signal, onProgress }) {
    const body = await readBlob(uri);
    signal.throwIfAborted();
    // Only XMLHttpRequest reports the progress of an upload.
    const request = new XMLHttpRequest();
    return new Promise((resolve, reject) => {
      signal.addEventListener("abort", () => request.abort());
      request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / Math.max(1, total));
      request.onload = () => resolve({ status: request.status, body: request.responseText });
      request.onerror = request.onabort = () => reject(new Error("The upload was cut off"));
      request.open("PUT", url);
      request.send(body);
    });
  },
  async open({ fileName }, _folder, url) {
    Object.assign(document.createElement("a"), { href: await url(), download: fileName }).click();
  },
  async offer({ fileName, mimeType }, _folder, text) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement("a"), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
  release: (uri) => URL.revokeObjectURL(uri),
  removeFolder() {},
};
