import type { ReactElement, ReactNode } from "react";
import { Modal, Platform, useWindowDimensions } from "react-native";

const DISMISSAL_MS = Platform.OS === "ios" ? 100 : 0;

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * Covers the whole window while mounted, and holds the focus. Android's Back and Escape close it.
 * Never open one from inside another: iOS leaves the outer one frozen on the screen when both close together.
 */
export function Layer({ label, onClose, children }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // Otherwise an iPhone that lies sideways in a meeting is turned upright.
      supportedOrientations={[width > height ? "landscape" : "portrait"]}
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** iOS drops a picker or a layer that opens while the last layer is still closing. */
export const afterLayerCloses = (next: () => unknown): void => void setTimeout(next, DISMISSAL_MS);
