import { messageOf } from "@partners/client/errors";
import { unwrap } from "@partners/client/http";
import type { Seat } from "@partners/contracts/meeting-room";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { useAppNavigation } from "../../navigation";
import { useSession } from "../../session";
import { radius, size, space } from "../../theme";
import {
  Avatar,
  Button,
  Capsule,
  Icon,
  IconButton,
  isolate,
  joinFacts,
  ListRow,
  Row,
  Sheet,
  Stack,
  Text,
  Touchable,
} from "../../ui";
import { useCard } from "../cards/use-card";
import { useMedia } from "./hooks";
import type { MeetingCall } from "./meeting-call";
import { CAPTION } from "./Pill";
import { youAs } from "./wording";

interface Props {
  call: MeetingCall;
  seats: Seat[];
  hostId: string | undefined;
}

export function PeopleButton({ call, seats, hostId }: Props): ReactElement {
  const navigation = useAppNavigation();
  const [open, setOpen] = useState(false);
  const invite = (): void => {
    setOpen(false);
    navigation.navigate("EditMeeting", { companyId: call.companyId, meetingId: call.meetingId });
  };
  return (
    <>
      <Touchable
        aria-label={`People: ${seats.length}`}
        pressedColor="headerPressed"
        style={styles.button}
        onPress={() => setOpen(true)}
      >
        <Icon name="users" size={22} color="onHeader" />
        <Text {...CAPTION} variant="secondary" bold color="onHeader">
          {seats.length}
        </Text>
      </Touchable>
      <Sheet visible={open} title="In the room" onClose={() => setOpen(false)}>
        {seats.map((seat) => (
          <Person key={seat.cardId} call={call} seat={seat} hostId={hostId} />
        ))}
        {hostId === call.cardId ? (
          <ListRow icon="user-plus" title="Invite more people" chevron onPress={invite} />
        ) : null}
      </Sheet>
    </>
  );
}

function Person({ call, seat, hostId }: Omit<Props, "seats"> & { seat: Seat }): ReactElement {
  const { api } = useSession();
  const { cardId } = seat;
  const { displayName, title, photoUrl } = useCard(call.companyId, cardId);
  const peer = useMedia(call, ({ peers }) => peers[cardId]);
  const [removing, setRemoving] = useState(false);
  const [failure, setFailure] = useState<string>();
  const own = cardId === call.cardId;
  const seatApi = api.meetings[":id"].seats[":cardId"];
  const request = { param: { id: call.meetingId, cardId } };
  const report = (error: unknown): void => setFailure(messageOf(error));

  // Asked in place: iOS cannot present a second sheet over this one.
  if (removing) {
    return (
      <Stack gap="xs" style={styles.question}>
        <Text variant="row">{`Remove ${isolate(displayName)}?`}</Text>
        <Text variant="secondary" color={failure ? "errorText" : "muted"}>
          {failure ?? "They stay out until you invite them again."}
        </Text>
        <Row wrap style={styles.answers}>
          <Button small kind="link" label="Keep" onPress={() => setRemoving(false)} />
          <Button small kind="danger" label="Remove" onPress={() => unwrap(seatApi.$delete(request)).catch(report)} />
        </Row>
      </Stack>
    );
  }
  const manages = hostId === call.cardId && !own;
  const state = seat.held ? "Connecting…" : !seat.video && "Audio only";
  const microphone = peer?.microphoneOn ? (
    manages && (
      <Button
        small
        kind="link"
        label="Mute"
        accessibilityLabel={`Mute ${displayName}`}
        onPress={() => unwrap(seatApi.mute.$post(request)).catch(report)}
      />
    )
  ) : (
    <Icon name="mic-off" label="Muted" color="errorText" />
  );
  return (
    <ListRow
      leading={<Avatar name={displayName} url={photoUrl} />}
      lines={2}
      title={own ? youAs(displayName) : displayName}
      tag={cardId === hostId ? <Capsule label="Host" tone="info" /> : null}
      subtitle={failure ?? joinFacts(state, peer?.poorConnection && "Poor connection", title)}
      trailing={
        <Row>
          {microphone}
          {manages ? (
            <IconButton icon="user-x" label={`Remove ${displayName}`} onPress={() => setRemoving(true)} />
          ) : null}
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  question: { paddingHorizontal: space.lg, paddingVertical: 10 },
  answers: { justifyContent: "flex-end" },
  button: {
    height: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: 10,
    borderRadius: radius.button,
  },
});
