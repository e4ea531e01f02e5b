import { useMutation } from "@tanstack/react-query";
import { meanBy } from "es-toolkit/math";
import { Image } from "expo-image";
import { type ReactElement, useRef, useState } from "react";
import { type GestureResponderEvent, Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { type CroppedPhoto, photos, type Picture } from "../../platform/photos";
import { radius, space } from "../../theme";
import { Banner, Button, IconButton, Row, Sheet, Stack, Text, useLargeType } from "../../ui";
import { adjustSquare, centredSquare, inWholePixels } from "./crop";

const ZOOM_STEP = 1.25;
/** How far an arrow key moves the square, as a part of its side. */
const NUDGES: Record<string, number[]> = {
  ArrowLeft: [-0.1, 0],
  ArrowRight: [0.1, 0],
  ArrowUp: [0, -0.1],
  ArrowDown: [0, 0.1],
};

/** Where the fingers are between them, and how far apart. */
function gripOf({ nativeEvent: { touches } }: GestureResponderEvent) {
  const [first, second] = touches;
  return {
    fingers: touches.length,
    x: meanBy(touches, (touch) => touch.pageX),
    y: meanBy(touches, (touch) => touch.pageY),
    spread: first && second ? Math.max(1, Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY)) : 1,
  };
}

interface Props {
  picture: Picture;
  /** Without a photo if the person backed out. */
  onClose: (photo?: CroppedPhoto) => void;
}

export function CropSheet({ picture, onClose }: Props): ReactElement {
  const window = useWindowDimensions();
  const large = useLargeType();
  const frame = Math.min(window.width - 2 * space.lg, window.height * (large ? 0.3 : 0.45), 400);
  const [square, setSquare] = useState(() => centredSquare(picture));
  const grip = useRef<ReturnType<typeof gripOf>>(null);
  const crop = useMutation({
    mutationFn: () => photos.crop(picture, inWholePixels(square)),
    onSuccess: (photo) => onClose(photo),
  });

  function follow(event: GestureResponderEvent): void {
    const [before, now] = [grip.current, gripOf(event)];
    grip.current = now;
    if (before?.fingers !== now.fingers) return;
    setSquare((current) => {
      const [dx, dy] = [before.x - now.x, before.y - now.y].map((distance) => (distance * current.side) / frame);
      return adjustSquare(picture, current, { dx, dy, zoom: now.spread / before.spread });
    });
  }
  const zoomBy = (zoom: number): void => setSquare(adjustSquare(picture, square, { zoom }));
  const keys: object = {
    tabIndex: 0,
    onKeyDown({ key }: { key: string }) {
      const [dx, dy] = (NUDGES[key] ?? []).map((part) => part * square.side);
      setSquare(adjustSquare(picture, square, { dx, dy }));
    },
  };
  const scale = frame / square.side;

  return (
    <Sheet visible layout="fill" title="Crop your photo" onClose={() => onClose()}>
      <Stack gap="md" style={styles.body}>
        <View
          {...keys}
          role="img"
          aria-label="The part of the photo that is kept"
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={(event) => {
            grip.current = gripOf(event);
          }}
          onResponderMove={follow}
          style={[styles.frame, { width: frame, height: frame }]}
        >
          <Image
            source={picture.uri}
            cachePolicy="none"
            accessibilityLabel="Your photo"
            style={{
              width: picture.width * scale,
              height: picture.height * scale,
              transform: [{ translateX: -square.x * scale }, { translateY: -square.y * scale }],
            }}
          />
          {/* Keeps a browser from dragging the picture away as a file. */}
          <View style={StyleSheet.absoluteFill} />
        </View>
        <Row style={styles.controls}>
          <IconButton icon="zoom-out" label="Zoom out" onPress={() => zoomBy(1 / ZOOM_STEP)} />
          <Text center variant="secondary" color="muted" style={styles.help}>
            Drag to move, pinch to zoom
          </Text>
          <IconButton icon="zoom-in" label="Zoom in" onPress={() => zoomBy(ZOOM_STEP)} />
        </Row>
        {crop.isError ? <Banner tone="error" message="This picture could not be cropped. Choose another." /> : null}
        <Button label="Use photo" busy={crop.isPending} onPress={() => crop.mutate()} style={styles.use} />
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingHorizontal: space.lg, paddingVertical: space.sm },
  frame: {
    alignSelf: "center",
    marginTop: "auto",
    overflow: "hidden",
    borderRadius: radius.video,
    ...Platform.select({ web: { touchAction: "none", userSelect: "none" } as const }),
  },
  help: { flexShrink: 1 },
  controls: { justifyContent: "center" },
  use: { marginTop: "auto" },
});
