import type { Feature } from "../feature";
import { addStroke, clearBoard, relayDrawing } from "./service";

export const whiteboardFeature: Feature = {
  frames: {
    "whiteboard.stroke": (parts, link, event) => link.inOrder(() => addStroke(parts, link, event)),
    "whiteboard.drawing": (parts, link, event) => link.inOrder(() => relayDrawing(parts, link, event)),
    "whiteboard.clear": (parts, link, event) => link.inOrder(() => clearBoard(parts, link, event)),
  },
};
