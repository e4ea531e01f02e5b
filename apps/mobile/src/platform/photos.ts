import { limits } from "@partners/contracts/limits";
import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { deviceFiles } from "./files";

/** An upright picture that the device can show. */
export interface Picture {
  uri: string;
  width: number;
  height: number;
}

/** A square of a picture, in its pixels. */
export interface Square {
  x: number;
  y: number;
  side: number;
}

export interface CroppedPhoto {
  uri: string;
  bytes: Uint8Array<ArrayBuffer>;
}

const discard = ({ uri }: { uri: string }): void => deviceFiles.release(uri);

export const photos = {
  /** Null if the person backed out. The gallery needs no permission: the system's picker hands over one picture. */
  async pick(source: "camera" | "gallery"): Promise<Picture | "denied" | null> {
    if (source === "camera" && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return "denied";
    const launch = source === "camera" ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const [asset] = (await launch({ mediaTypes: "images", cameraType: ImagePicker.CameraType.front })).assets ?? [];
    if (!asset) return null;
    // Decoding turns the picture upright, so that its size is the one that is cropped, and saving turns HEIC into JPEG.
    const image = await ImageManipulator.manipulate(asset.uri).renderAsync();
    const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.95 });
    discard(asset);
    return { uri, width, height };
  },

  async crop(picture: Picture, { x, y, side }: Square): Promise<CroppedPhoto> {
    const image = await ImageManipulator.manipulate(picture.uri)
      .crop({ originX: x, originY: y, width: side, height: side })
      .resize({ width: limits.photoSide, height: limits.photoSide })
      .renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9, base64: true });
    const bytes = await new File(saved.uri).bytes();
    discard(saved);
    return { uri: `data:image/jpeg;base64,${saved.base64}`, bytes };
  },

  /** Removes the app's working copy of a picture. */
  discard,
};
