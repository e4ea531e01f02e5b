import { messageOf } from "@partners/client/errors";
import { unwrap } from "@partners/client/http";
import { forcedEndOf, meetingLimits } from "@partners/contracts/meeting-rules";
import type { Meeting } from "@partners/contracts/meetings";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { useSession, useSessionState } from "../../session";
import { size } from "../../theme";
import { Banner, plural, Stack } from "../../ui";
import { useCard } from "../cards/use-card";
import { useMedia, useServerTime } from "./hooks";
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
  const status = useMedia(call, (snapshot) => snapshot.status);
  const socketLost = useSessionState((state) => state.socketLost);
  const drawerId = useStore(call.state, (state) => state.drawerId);
  return (
    <Stack gap="xs" style={styles.notices}>
      {status === "reconnecting" || socketLost ? (
        <Banner tone="warning" icon="wifi-off" message="Reconnecting…" />
      ) : null}
      {meeting ? <EndWarning call={call} meeting={meeting} /> : null}
      <SensorBanner local={call.local} />
      <VideoSeat call={call} hasVideo={hasVideo} />
      {drawerId && onOpenBoard ? <Drawing companyId={call.companyId} cardId={drawerId} onOpen={onOpenBoard} /> : null}
    </Stack>
  );
}

/** Whole minutes until the server ends the meeting, once that is near. */
export function useMinutesLeft(meeting: Meeting | undefined): number | undefined {
  const now = useServerTime();
  const left = meeting ? forcedEndOf(meeting) - now : Infinity;
  return left > meetingLimits.endWarningMs ? undefined : Math.max(1, Math.ceil(left / 60_000));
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
  const [taken, setTaken] = useState(false);
  if (hasVideo && !admittedWithVideo && cameraOn && !taken) setTaken(true);
  if (!hasVideo)
    return (
      <Banner
        icon="video-off"
        message="All video seats are taken, so you have audio only. You still see shared screens and the whiteboard."
      />
    );
  if (admittedWithVideo || taken) return null;
  const action = { label: "Start video", onPress: () => call.local.turn("camera", true) };
  return <Banner tone="success" icon="video" message="A video seat is free for you." action={action} />;
}

function Drawing({
  companyId,
  cardId,
  onOpen,
}: {
  companyId: string;
  cardId: string;
  onOpen: () => void;
}): ReactElement {
  const { displayName } = useCard(companyId, cardId);
  return (
    <Banner
      icon="presentation"
      message={`${displayName} drew on the whiteboard.`}
      action={{ label: "Open", onPress: onOpen }}
    />
  );
}

const styles = StyleSheet.create({
  notices: { width: "100%", maxWidth: size.column, alignSelf: "center", paddingHorizontal: 6, paddingTop: 2 },
});
