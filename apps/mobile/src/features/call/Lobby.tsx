import { messageOf } from "@partners/client/errors";
import { joinWindow, opensAt } from "@partners/contracts/meeting-rules";
import type { Meeting } from "@partners/contracts/meetings";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useCompany, useOnline, useSession } from "../../session";
import { space } from "../../theme";
import { Banner, Button, EmptyState, formatDayAndTime, Loading, plural, Row, Screen, Stack, Text } from "../../ui";
import { FlipButton, SensorButton } from "./Controls";
import { currentCallOf } from "./current";
import { DevicesButton } from "./Devices";
import { useServerTime } from "./hooks";
import { LevelBar } from "./LevelBar";
import { LocalMedia } from "./local-media";
import { enterMeeting } from "./meeting-call";
import { SensorBanner } from "./SensorBanner";
import { OwnTile } from "./Tile";
import { endings } from "./wording";

export function Lobby({ meeting }: { meeting: Meeting }): ReactElement {
  const company = useCompany();
  const window = joinWindow(meeting, useServerTime());
  if (window === "open" || window === "early") return <Preparation meeting={meeting} early={window === "early"} />;
  return (
    <Screen title={meeting.title} subtitle={company.name}>
      <EmptyState icon="phone-off" message={endings[window]} />
    </Screen>
  );
}

function Preparation({ meeting, early }: { meeting: Meeting; early: boolean }): ReactElement {
  const session = useSession();
  const { card, name } = useCompany();
  const online = useOnline();
  const [local] = useState(() => new LocalMedia());
  const [started] = useState(() => currentCallOf(session).getState().startedId === meeting.id);
  const microphone = useStore(local.state, (state) => state.microphone);
  const {
    mutate: join,
    isPending,
    error,
  } = useMutation({
    mutationFn: () => enterMeeting({ session, meeting, cardId: card.id, local }),
  });
  useEffect(() => local.hold(), [local]);
  useEffect(() => {
    currentCallOf(session).setState({ startedId: null });
    if (started) join();
  }, [session, started, join]);

  const header = { title: meeting.title, subtitle: name };
  if (started && !error) {
    return (
      <Screen {...header}>
        <Loading />
      </Screen>
    );
  }
  const inside = meeting.room.seats.filter((seat) => seat.cardId !== card.id).length;
  const attendance = inside > 0 ? `${plural(inside, "person", "people")} in the room` : "Nobody else is here yet";
  const footer = (
    <>
      {error ? <Banner tone="error" message={messageOf(error)} /> : null}
      <Text variant="secondary" color="muted" center>
        {early
          ? `The room opens ${formatDayAndTime(new Date(opensAt(meeting)))}`
          : online
            ? attendance
            : "You can join when you are back online"}
      </Text>
      <Button
        kind="success"
        icon="video"
        label="Join now"
        busy={isPending}
        disabled={early || !online}
        onPress={join}
      />
    </>
  );
  return (
    <Screen {...header} layout="form" footer={footer}>
      <Stack gap="md" style={styles.body}>
        <SensorBanner local={local} />
        <View style={styles.preview}>
          <OwnTile local={local} companyId={meeting.companyId} cardId={card.id} />
        </View>
        <Row gap="md" style={styles.controls}>
          <SensorButton local={local} sensor="microphone" />
          <SensorButton local={local} sensor="camera" />
          <FlipButton local={local} large />
          <DevicesButton local={local} large />
        </Row>
        <LevelBar microphone={microphone.on ? microphone.stream : null} />
        <Text variant="secondary" color="muted" center>
          Others will see your card at {name}.
        </Text>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: "center", marginBottom: -space.lg },
  preview: { flexGrow: 1, minHeight: 160, maxHeight: 420 },
  controls: { justifyContent: "center" },
});
