/** Phones' browsers have no screen capture. */
export const canCaptureScreen = window.isSecureContext && "getDisplayMedia" in navigator.mediaDevices;

export async function captureScreen(): Promise<MediaStream | null> {
  try {
    const video = { width: { max: 1920 }, height: { max: 1200 }, frameRate: { max: 15 } };
    const stream = await navigator.mediaDevices.getDisplayMedia({ video });
    for (const track of stream.getTracks()) track.contentHint = "detail";
    return stream;
  } catch (error) {
    if (error instanceof DOMException && error.name === "NotAllowedError") return null;
    throw error;
  }
}

export const ScreenPicker = (): null => null;
