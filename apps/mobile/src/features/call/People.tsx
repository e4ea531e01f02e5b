import { messageOf } from "@partners/client/errors";
import { unwrap } from "@partners/client/http";
import type { Seat } from "@partners/contracts/meeting-room";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import { useSession } from "../../session";
import { radius, size, space } from "../../theme";
import { Avatar, Button, Capsule, Icon, IconButton, ListRow, Row, Sheet, Text, Touchable } from "../../ui";
import { useCard } from "../cards/use-card";
import { useMedia } from "./hooks";
import type { MeetingCall } from "./meeting-call";

interface Props {
  call: MeetingCall;
  seats: Seat[];
  hostId: string | undefined;
}

export function PeopleButton({ call, seats, hostId }: Props): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`People: ${seats.length}`}
        pressedColor="headerPressed"
        style={styles.button}
        onPress={() => setOpen(true)}
      >
        <Icon name="users" size={22} color="onHeader" />
        <Text variant="secondary" bold color="onHeader">
          {seats.length}
        </Text>
      </Touchable>
      <Sheet visible={open} title="In the room" onClose={() => setOpen(false)}>
        {seats.map((seat) => (
          <Person key={seat.cardId} call={call} seat={seat} hostId={hostId} />
        ))}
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
      <ListRow
        title={`Remove ${displayName}?`}
        subtitle={failure ?? "They stay out until you invite them again."}
        lines={3}
        trailing={
          <Row gap="xs">
            <Button small kind="link" label="Keep" onPress={() => setRemoving(false)} />
            <Button small kind="danger" label="Remove" onPress={() => unwrap(seatApi.$delete(request)).catch(report)} />
          </Row>
        }
      />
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
      title={own ? `${displayName} (you)` : displayName}
      tag={cardId === hostId ? <Capsule label="Host" tone="info" /> : null}
      subtitle={failure ?? [title, state].filter(Boolean).join(" · ")}
      trailing={
        <Row>
          {peer?.poorConnection ? <Icon name="wifi-low" label="Poor connection" color="warning" /> : null}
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
  button: {
    height: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: 10,
    borderRadius: radius.button,
  },
});
