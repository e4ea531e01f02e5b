import type { Focus } from "@partners/client/call/layout";
import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback, useEffect, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppNavigation } from "../../navigation";
import { useCompany, useSession } from "../../session";
import { space, themedStyles } from "../../theme";
import { HeaderBar, IconButton, joinFacts, Text } from "../../ui";
import { CONTROL, FlipButton, SensorButton, ShareButton } from "./Controls";
import { currentCallOf } from "./current";
import { DevicesButton } from "./Devices";
import { useMedia, useRoster } from "./hooks";
import type { MeetingCall } from "./meeting-call";
import { Notices } from "./Notices";
import { PeopleButton } from "./People";
import { CAPTION } from "./Pill";
import { Stage } from "./Stage";

/** On a phone held sideways, height is too scarce for a row of controls. */
const LOW_SCREEN = 480;

/** What the person chose to look at, or else the share. A new share takes the stage. */
function useFocus(cardIds: string[], sharerId: string | null): [Focus | null, (focus: Focus | null) => void] {
  const [choice, setChoice] = useState<Focus | null>(null);
  const [lastSharerId, setLastSharerId] = useState(sharerId);
  if (sharerId !== lastSharerId) {
    setLastSharerId(sharerId);
    if (sharerId) setChoice(null);
  }
  const stands = choice?.kind !== "pinned" || (cardIds.includes(choice.cardId) && cardIds.length > 1);
  return [(stands ? choice : null) ?? (sharerId ? { kind: "screen", cardId: sharerId } : null), setChoice];
}

export function Room({ call }: { call: MeetingCall }): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const company = useCompany();
  const navigation = useAppNavigation();
  const { left, right, bottom } = useSafeAreaInsets();
  const { meeting, room, hasVideo } = useRoster(call);
  const { width, height } = useWindowDimensions();
  const sideways = height < LOW_SCREEN && width > height;
  const [focus, setFocus] = useFocus(
    room.seats.map((seat) => seat.cardId),
    room.sharerCardId,
  );
  useFocusEffect(
    useCallback(() => {
      currentCallOf(session).setState({ inRoom: true });
      return () => currentCallOf(session).setState({ inRoom: false });
    }, [session]),
  );

  const hosting = meeting?.hostCardId === call.cardId;
  const boardOpen = focus?.kind === "board";
  // On iOS a stroke to the right would be taken for a swipe back.
  useEffect(() => navigation.setOptions({ gestureEnabled: !boardOpen }), [navigation, boardOpen]);
  const connecting = useMedia(call, ({ status }) => status === "connecting");
  const progress = connecting ? "Connecting…" : room.seats.length < 2 && "Waiting for others";
  const toggleBoard = (): void => {
    call.state.setState({ drawerId: null });
    setFocus(boardOpen ? null : { kind: "board" });
  };
  const leave = (): void => {
    navigation.goBack();
    call.leave();
  };
  return (
    <View style={styles.room}>
      <HeaderBar>
        <IconButton icon="chevron-down" label="Minimise" color="onHeader" onPress={() => navigation.goBack()} />
        <View style={styles.fill}>
          <Text {...CAPTION} role="heading" variant="row" bold color="onHeader">
            {meeting?.title ?? call.title}
          </Text>
          <Text {...CAPTION} variant="meta" color="onHeaderMuted">
            {joinFacts(progress, company.name)}
          </Text>
        </View>
        <FlipButton local={call.local} />
        <DevicesButton local={call.local} />
        <PeopleButton call={call} seats={room.seats} hostId={meeting?.hostCardId} />
      </HeaderBar>
      <View
        style={[
          styles.fill,
          sideways && styles.beside,
          { paddingLeft: left, paddingRight: right, paddingBottom: bottom },
        ]}
      >
        <View style={styles.fill}>
          <Notices
            call={call}
            meeting={meeting}
            hasVideo={hasVideo}
            onOpenBoard={boardOpen ? undefined : toggleBoard}
          />
          <Stage call={call} seats={room.seats} hosting={hosting} focus={focus} onFocus={setFocus} />
        </View>
        <View style={sideways ? styles.rail : styles.bar}>
          <SensorButton local={call.local} sensor="microphone" />
          <SensorButton local={call.local} sensor="camera" disabled={!hasVideo} />
          <ShareButton call={call} sharerId={room.sharerCardId} />
          <IconButton
            {...CONTROL}
            fill={boardOpen ? "accent" : CONTROL.fill}
            icon="presentation"
            label={boardOpen ? "Close whiteboard" : "Whiteboard"}
            onPress={toggleBoard}
          />
          <IconButton {...CONTROL} fill="danger" icon="phone-off" label="Leave" onPress={leave} />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  room: { flex: 1, backgroundColor: colors.stage },
  fill: { flex: 1 },
  beside: { flexDirection: "row" },
  bar: { flexDirection: "row", justifyContent: "center", gap: space.md, paddingTop: 6, paddingBottom: space.md },
  rail: { justifyContent: "space-evenly", paddingRight: space.sm },
}));
