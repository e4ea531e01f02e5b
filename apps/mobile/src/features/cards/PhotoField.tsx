import { type ReactElement, useState } from "react";
import { Linking, StyleSheet } from "react-native";
import { photos, type Picture } from "../../platform/photos";
import { Banner, Button, IconButton, Row, Stack } from "../../ui";
import type { DraftPhoto } from "./card-draft";
import { CropSheet } from "./CropSheet";

interface Props {
  photo: DraftPhoto | null;
  onChange: (photo: DraftPhoto | null) => void;
}

export function PhotoField({ photo, onChange }: Props): ReactElement {
  const [picked, setPicked] = useState<Picture | "denied" | "unreadable" | null>(null);
  const pick = (source: "camera" | "gallery"): Promise<void> =>
    photos.pick(source).then(setPicked, () => setPicked("unreadable"));
  const button = { small: true, kind: "secondary", style: styles.button } as const;
  return (
    <Stack gap="sm">
      <Row wrap>
        <Button {...button} icon="camera" label="Take photo" onPress={() => pick("camera")} />
        <Button {...button} icon="image" label="Choose photo" onPress={() => pick("gallery")} />
        {photo ? (
          <IconButton icon="trash" label="Remove photo" color="errorText" onPress={() => onChange(null)} />
        ) : null}
      </Row>
      {picked === "denied" ? (
        <Banner
          tone="warning"
          message="The camera is not allowed. You can still choose a photo from your gallery."
          action={{ label: "Open settings", onPress: () => Linking.openSettings() }}
        />
      ) : picked === "unreadable" ? (
        <Banner tone="error" message="This picture could not be opened. Choose a JPEG, PNG, WebP or HEIC photo." />
      ) : picked ? (
        <CropSheet
          picture={picked}
          onClose={(cropped) => {
            setPicked(null);
            photos.discard(picked);
            if (cropped) onChange(cropped);
          }}
        />
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
