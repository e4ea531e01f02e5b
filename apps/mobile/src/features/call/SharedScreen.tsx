import type { Size } from "@partners/client/call/layout";
import { magnify, type Magnified, unmagnified } from "@partners/client/call/magnify";
import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { Video } from "../../platform/call/Video";
import { radius, space, themedStyles } from "../../theme";
import { Button, Icon, IconButton, Loading, Row, Text } from "../../ui";
import { useCard } from "../cards/use-card";
import { useMedia } from "./hooks";
import type { MeetingCall } from "./meeting-call";
import { Pill } from "./Pill";
import { screenOf } from "./wording";

const ZOOM_STEP = 2.5;

interface Props {
  call: MeetingCall;
  cardId: string;
  frame: Size;
}

/** Someone else's screen. A desktop's text is too small on a phone, so it can be pinched and dragged. */
export function SharedScreen({ call, cardId, frame }: Props): ReactElement {
  const styles = useStyles();
  const stream = useMedia(call, ({ peers }) => peers[cardId]?.screen);
  const name = screenOf(useCard(call.companyId, cardId).displayName);
  const [picture, setPicture] = useState<Size>();
  const [wish, setWish] = useState(unmagnified);
  const move = (change: Partial<Magnified>): void => setWish((now) => magnify(frame, picture ?? frame, now, change));
  const { zoom, x, y } = magnify(frame, picture ?? frame, wish);
  const [width, height] = [frame.width * zoom, frame.height * zoom];
  const place = { width, height, left: (frame.width - width) / 2 + x, top: (frame.height - height) / 2 + y };
  const gestures = Gesture.Simultaneous(
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => move({ zoom: scaleChange })),
    Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => move({ x: changeX, y: changeY })),
  );
  return (
    <GestureHandlerRootView role="group" aria-label={name} style={styles.screen}>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {picture && stream ? null : <Loading />}
          <View style={[styles.picture, place]}>
            {stream ? <Video stream={stream} fit="contain" onSize={setPicture} /> : null}
          </View>
        </View>
      </GestureDetector>
      <Row gap="xs" style={styles.foot}>
        <Pill name={name}>
          <Icon name="screen-share" size={14} color="onFill" />
        </Pill>
        <IconButton
          icon={zoom > 1 ? "zoom-out" : "zoom-in"}
          label={zoom > 1 ? "Show the whole screen" : "Zoom in"}
          fill="overVideo"
          onPress={() => (zoom > 1 ? setWish(unmagnified) : move({ zoom: ZOOM_STEP }))}
        />
      </Row>
    </GestureHandlerRootView>
  );
}

/** Stands in for your own screen, which would show itself without end. */
export function OwnShare({ call }: { call: MeetingCall }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView style={styles.own} contentContainerStyle={styles.notice}>
      <Icon name="screen-share" size={28} color="accentText" />
      <Text role="heading" aria-level={2} variant="header" center>
        You are sharing your screen
      </Text>
      <Text variant="secondary" color="muted" center>
        Until you stop, this app shows only this company.
      </Text>
      <Button small kind="danger" label="Stop" onPress={() => call.share.stop()} />
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: {
    flex: 1,
    justifyContent: "flex-end",
    overflow: "hidden",
    borderRadius: radius.field,
    backgroundColor: colors.header,
  },
  picture: { position: "absolute" },
  foot: { justifyContent: "space-between", padding: space.xs, paddingLeft: 0, pointerEvents: "box-none" },
  own: { borderRadius: radius.video, backgroundColor: colors.field },
  notice: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.md, padding: space.lg },
}));
