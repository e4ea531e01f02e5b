import { messageOf } from "@partners/client/errors";
import { unwrap } from "@partners/client/http";
import { meetingLimits } from "@partners/contracts/meeting-rules";
import type { Meeting } from "@partners/contracts/meetings";
import { type ReactElement, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useSession } from "../../session";
import { size, space } from "../../theme";
import { Banner, isolate, plural } from "../../ui";
import { useCard } from "../cards/use-card";
import { DismissibleBanner } from "./DismissibleBanner";
import { useMinutesLeft, useReconnecting } from "./hooks";
import type { MeetingCall } from "./meeting-call";
import { SensorBanner } from "./SensorBanner";

const EXTENSION_MIN = 30;

interface Props {
  call: MeetingCall;
  meeting: Meeting | undefined;
  hasVideo: boolean;
  /** Absent while the whiteboard is open. */
  onOpenBoard: (() => void) | undefined;
}

/** The banners above the grid. */
export function Notices({ call, meeting, hasVideo, onOpenBoard }: Props): ReactElement {
  const reconnecting = useReconnecting(call);
  const drawerId = useStore(call.state, (state) => state.drawerId);
  return (
    <ScrollView style={styles.notices} contentContainerStyle={styles.column}>
      {reconnecting ? <Banner tone="warning" icon="wifi-off" message="Reconnecting…" /> : null}
      {meeting ? <EndWarning call={call} meeting={meeting} /> : null}
      <SensorBanner local={call.local} />
      <VideoSeat call={call} hasVideo={hasVideo} />
      {drawerId && onOpenBoard ? <Drawing call={call} cardId={drawerId} onOpen={onOpenBoard} /> : null}
    </ScrollView>
  );
}

function EndWarning({ call, meeting }: { call: MeetingCall; meeting: Meeting }): ReactElement | null {
  const { api } = useSession();
  const minutes = useMinutesLeft(meeting);
  if (!minutes) return null;
  const more = Math.min(EXTENSION_MIN, meetingLimits.maxDurationMin - meeting.durationMin);
  const extend = (): Promise<void> =>
    unwrap(
      api.meetings[":id"].$patch({ param: { id: meeting.id }, json: { durationMin: meeting.durationMin + more } }),
    ).catch((error: unknown) => call.tell(messageOf(error)));
  const mayExtend = meeting.hostCardId === call.cardId && more > 0;
  return (
    <Banner
      tone="warning"
      icon="clock"
      message={`This meeting ends in ${plural(minutes, "minute")}.`}
      action={mayExtend ? { label: `Add ${more} min`, onPress: extend } : undefined}
    />
  );
}

function VideoSeat({ call, hasVideo }: Pick<Props, "call" | "hasVideo">): ReactElement | null {
  const admittedWithVideo = useStore(call.state, ({ admission }) => admission.video);
  const cameraOn = useStore(call.local.state, ({ camera }) => camera.on);
  const [understood, setUnderstood] = useState(false);
  const [taken, setTaken] = useState(false);
  if (hasVideo && !admittedWithVideo && cameraOn && !taken) setTaken(true);
  if (!hasVideo) {
    const message =
      "All video seats are taken, so you have audio only. You still see shared screens and the whiteboard.";
    return understood ? null : (
      <DismissibleBanner icon="video-off" message={message} onDismiss={() => setUnderstood(true)} />
    );
  }
  if (admittedWithVideo || taken) return null;
  const action = { label: "Start video", onPress: () => call.local.turn("camera", true) };
  return (
    <DismissibleBanner
      tone="success"
      icon="video"
      message="A video seat is free for you."
      action={action}
      onDismiss={() => setTaken(true)}
    />
  );
}

function Drawing({ call, cardId, onOpen }: { call: MeetingCall; cardId: string; onOpen: () => void }): ReactElement {
  const { displayName } = useCard(call.companyId, cardId);
  return (
    <DismissibleBanner
      onDismiss={() => call.state.setState({ drawerId: null })}
      icon="presentation"
      message={`${isolate(displayName)} drew on the whiteboard.`}
      action={{ label: "Open", onPress: onOpen }}
    />
  );
}

const styles = StyleSheet.create({
  // However many there are, and however large the type, the people stay in sight.
  notices: { flexGrow: 0, maxHeight: "40%" },
  column: {
    width: "100%",
    maxWidth: size.column,
    alignSelf: "center",
    gap: space.xs,
    paddingHorizontal: 6,
    paddingTop: 2,
  },
});
