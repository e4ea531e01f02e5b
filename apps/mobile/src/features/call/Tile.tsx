import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { cameraOf } from "../../platform/call/sensors";
import { Video } from "../../platform/call/Video";
import { radius, space, themedStyles } from "../../theme";
import { Avatar, Button, EmptyState, Icon, Row, Text } from "../../ui";
import { useCard } from "../cards/use-card";
import { useMedia } from "./hooks";
import type { LocalMedia } from "./local-media";
import type { MeetingCall } from "./meeting-call";

export interface Look {
  small?: boolean;
  speaking?: boolean;
  pinned?: boolean;
  onTogglePin?: () => void;
}

interface Props extends Look {
  companyId: string;
  cardId: string;
  video: ReactNode;
  own?: boolean;
  muted: boolean;
  poorConnection?: boolean;
  away?: boolean;
}

function Tile({
  companyId,
  cardId,
  video,
  own,
  muted,
  poorConnection,
  away,
  small,
  speaking,
  pinned,
  onTogglePin,
}: Props): ReactElement {
  const styles = useStyles();
  const { displayName, title, photoUrl } = useCard(companyId, cardId);
  const name = own ? `${displayName} (you)` : displayName;
  const detail = away ? "Connecting…" : title;
  return (
    <View role="group" aria-label={name} style={[styles.tile, small && styles.smallCorners]}>
      <View style={small && styles.aboveName}>
        <Avatar name={displayName} url={photoUrl} size={small ? 44 : 80} />
      </View>
      {video}
      {speaking && !muted ? (
        <View role="img" aria-label="Speaking" style={[styles.ring, small && styles.smallCorners]} />
      ) : null}
      <Row gap="xs" style={[styles.pill, small && styles.smallPill]}>
        {pinned ? <Icon name="pin" size={14} color="onFill" /> : null}
        {muted ? <Icon name="mic-off" label="Muted" size={14} color="errorText" /> : null}
        {poorConnection ? <Icon name="wifi-low" label="Poor connection" size={14} color="warning" /> : null}
        <View style={styles.names}>
          <Text variant={small ? "meta" : "secondary"} bold color="onFill" numberOfLines={1}>
            {small && own ? "You" : name}
          </Text>
          {detail && !small ? (
            <Text variant="meta" color="text" numberOfLines={1}>
              {detail}
            </Text>
          ) : null}
        </View>
      </Row>
      {onTogglePin ? (
        <Pressable
          role="button"
          aria-label={`${pinned ? "Unpin" : "Pin"} ${displayName}`}
          onPress={onTogglePin}
          style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.pressed]}
        />
      ) : null}
    </View>
  );
}

type OwnProps = Look & Pick<Props, "companyId" | "cardId" | "poorConnection"> & { local: LocalMedia };

export function OwnTile({ local, ...tile }: OwnProps): ReactElement {
  const stream = useStore(local.state, ({ camera }) => camera.stream);
  const muted = useStore(local.state, ({ microphone }) => !microphone.on);
  const video = stream && <Video stream={stream} fit="cover" mirror={!cameraOf(stream).facesAway} />;
  return <Tile {...tile} own muted={muted} video={video} />;
}

interface SeatProps extends Look {
  call: MeetingCall;
  cardId: string;
  away: boolean;
}

export function SeatTile({ call, away, ...tile }: SeatProps): ReactElement {
  const peer = useMedia(call, ({ peers }) => peers[tile.cardId]);
  const common = { ...tile, companyId: call.companyId, poorConnection: peer?.poorConnection };
  if (tile.cardId === call.cardId) return <OwnTile {...common} local={call.local} />;
  const video = peer?.camera && !away ? <Video stream={peer.camera} fit={tile.pinned ? "contain" : "cover"} /> : null;
  return <Tile {...common} away={away} muted={!away && peer?.microphoneOn === false} video={video} />;
}

export function ScreenTile({ call, cardId }: { call: MeetingCall; cardId: string }): ReactElement {
  const styles = useStyles();
  const stream = useMedia(call, ({ peers }) => peers[cardId]?.screen);
  const name = `${useCard(call.companyId, cardId).displayName}'s screen`;
  if (cardId === call.cardId) {
    return (
      <View style={styles.tile}>
        <EmptyState
          icon="screen-share"
          title="You are sharing your screen"
          message="Everyone in the meeting can see it. Until you stop, this app shows only this company."
        >
          <Button small kind="danger" label="Stop" onPress={() => call.share.stop()} />
        </EmptyState>
      </View>
    );
  }
  return (
    <View role="group" aria-label={name} style={[styles.tile, styles.screen]}>
      {stream ? <Video stream={stream} fit="contain" /> : null}
      <Row gap="xs" style={styles.pill}>
        <Icon name="screen-share" size={14} color="onFill" />
        <Text variant="secondary" bold color="onFill" numberOfLines={1} style={styles.names}>
          {name}
        </Text>
      </Row>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radius.video,
    backgroundColor: colors.field,
  },
  smallCorners: { borderRadius: radius.card },
  screen: { borderRadius: radius.field, backgroundColor: colors.header },
  aboveName: { marginBottom: space.xl },
  ring: { position: "absolute", inset: 0, borderRadius: radius.video, borderWidth: 3, borderColor: colors.live },
  pressed: { backgroundColor: colors.headerPressed },
  pill: {
    position: "absolute",
    left: space.sm,
    bottom: space.sm,
    maxWidth: "88%",
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.overVideo,
  },
  smallPill: { left: space.xs, bottom: space.xs, paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.field },
  names: { flexShrink: 1 },
}));
