import type { Room } from "@partners/contracts/meeting-room";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useAppNavigation } from "../../navigation";
import { Video } from "../../platform/call/Video";
import { useCompanies } from "../../session";
import { radius, space, themedStyles } from "../../theme";
import { Icon, IconButton, plural, Row, Text, Touchable, useWide } from "../../ui";
import { useCard } from "../cards/use-card";
import { SensorButton } from "./Controls";
import { Draggable } from "./Draggable";
import { useMedia, useMinutesLeft, useReconnecting, useRoster } from "./hooks";
import type { MeetingCall } from "./meeting-call";
import { CAPTION } from "./Pill";
import { SeatTile } from "./Tile";
import { useView } from "./view";
import { screenOf } from "./wording";

const WIDTH = { phone: 176, laptop: 280 };
const MARGIN = space.xs;

/** The minimised call. */
export function FloatingTile({ call }: { call: MeetingCall }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { companyId, meetingId } = call;
  const company = useCompanies().data?.find(({ id }) => id === companyId);
  const { meeting, room, hasVideo } = useRoster(call);
  const minutesLeft = useMinutesLeft(meeting);
  const reconnecting = useReconnecting(call);
  const sharing = useStore(call.share.state, ({ phase }) => phase === "sharing");
  const width = useWide() ? WIDTH.laptop : WIDTH.phone;
  const warning = reconnecting ? "Reconnecting…" : minutesLeft && `Ends in ${plural(minutesLeft, "minute")}`;
  return (
    <Draggable width={width}>
      <View role="region" aria-label="Ongoing meeting" style={styles.tile}>
        <Row gap="xs" style={styles.heading}>
          <View style={styles.words}>
            <Text {...CAPTION} variant="meta" bold>
              {company?.name}
            </Text>
            <Text {...CAPTION} variant="meta" color={warning ? "warningText" : "successText"}>
              {warning || (sharing ? "Sharing your screen" : `${room.seats.length} in the room`)}
            </Text>
          </View>
          <Icon name="maximize-2" size={14} />
        </Row>
        <Glimpse call={call} room={room} width={width - 2 * MARGIN} />
        <Touchable
          aria-label="Return to the meeting"
          pressedColor="headerPressed"
          style={[StyleSheet.absoluteFill, styles.opener]}
          onPress={() => navigation.navigate("Call", { companyId, meetingId }, { pop: true })}
        />
        <Row style={styles.controls}>
          <SensorButton local={call.local} sensor="microphone" large={false} />
          <SensorButton local={call.local} sensor="camera" large={false} disabled={!hasVideo} />
          <IconButton icon="phone-off" label="Leave" fill="danger" onPress={() => call.leave()} />
        </Row>
      </View>
    </Draggable>
  );
}

/** Another's shared screen, or else whoever last spoke to you. */
function Glimpse({ call, room, width }: { call: MeetingCall; room: Room; width: number }): ReactElement {
  const styles = useStyles();
  const others = room.seats.filter(({ cardId }) => cardId !== call.cardId);
  const speakerId = useMedia(call, ({ speaker }) => speaker);
  const [heardId, setHeardId] = useState<string>();
  if (speakerId && speakerId !== call.cardId && speakerId !== heardId) setHeardId(speakerId);
  const sharer = others.find(({ cardId }) => cardId === room.sharerCardId);
  const seat = sharer ?? others.find(({ cardId }) => cardId === heardId) ?? others[0];
  const cardId = seat?.cardId ?? call.cardId;
  const screen = useMedia(call, ({ peers }) => sharer && peers[cardId]?.screen);
  const screenName = screenOf(useCard(call.companyId, cardId).displayName);
  const height = Math.round((width * 9) / 16);
  useView(call, [{ peerId: cardId, source: sharer ? "screen" : "camera", width, height }]);
  return (
    <View style={[styles.glimpse, { height }]}>
      {screen ? (
        <View role="group" aria-label={screenName} style={StyleSheet.absoluteFill}>
          <Video stream={screen} fit="contain" />
        </View>
      ) : (
        <SeatTile call={call} cardId={cardId} away={seat?.held} height={height} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.header,
    boxShadow: `0 6px 20px ${colors.scrim}`,
  },
  heading: { paddingHorizontal: 10, paddingVertical: 6 },
  words: { flex: 1 },
  glimpse: { marginHorizontal: MARGIN, overflow: "hidden", borderRadius: radius.card, backgroundColor: colors.stage },
  opener: { borderRadius: radius.sheet },
  controls: { justifyContent: "center", paddingVertical: 6, pointerEvents: "box-none" },
}));
