import { clamp } from "es-toolkit";
import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { cameraOf } from "../../platform/call/sensors";
import { Video } from "../../platform/call/Video";
import { radius, space, themedStyles } from "../../theme";
import { Avatar, Icon, Row, useLargeType } from "../../ui";
import { useCard } from "../cards/use-card";
import { useMedia } from "./hooks";
import type { LocalMedia } from "./local-media";
import type { MeetingCall } from "./meeting-call";
import { Pill } from "./Pill";
import { youAs } from "./wording";

/** A lower tile has room for a name, and none for a job title. */
const ROOMY = { usual: 140, inLargeType: 240 };

interface Look {
  cardId: string;
  /** Without it, the tile is taken to be large. */
  height?: number;
  pinned?: boolean;
  onTogglePin?: () => void;
}

interface Marks {
  companyId: string;
  speaking?: boolean;
  poorConnection?: boolean;
}

interface Props extends Look, Marks {
  video: ReactNode;
  own?: boolean;
  muted: boolean;
  away?: boolean;
}

function Tile({ companyId, cardId, height = Infinity, video, own, away, onTogglePin, ...marks }: Props): ReactElement {
  const styles = useStyles();
  const { displayName, title, photoUrl } = useCard(companyId, cardId);
  const small = height < (useLargeType() ? ROOMY.inLargeType : ROOMY.usual);
  const name = own ? youAs(displayName) : displayName;
  const trouble = away ? "Connecting…" : marks.poorConnection && "Poor connection";
  const corners = { borderRadius: small ? radius.card : radius.video };
  return (
    <View role="group" aria-label={name} style={[styles.tile, corners]}>
      <View style={[styles.portrait, away && styles.faded]}>
        <Avatar name={displayName} url={photoUrl} size={Math.round(clamp(height * 0.36, 24, 88))} />
      </View>
      {video}
      <Row>
        <Pill small={small} name={small && own ? "You" : name} detail={small ? null : trouble || title}>
          {marks.pinned ? <Icon name="pin" size={14} color="onFill" /> : null}
          {marks.muted ? <Icon name="mic-off" label="Muted" size={14} color="errorText" /> : null}
          {marks.poorConnection ? (
            <Icon name="triangle-alert" label="Poor connection" size={14} color="warning" />
          ) : null}
        </Pill>
      </Row>
      {marks.speaking && !marks.muted ? <View role="img" aria-label="Speaking" style={[styles.ring, corners]} /> : null}
      {onTogglePin ? (
        <Pressable
          role="button"
          aria-label={`${marks.pinned ? "Unpin" : "Pin"} ${displayName}`}
          onPress={onTogglePin}
          style={({ pressed }) => [StyleSheet.absoluteFill, styles.pin, corners, pressed && styles.pressed]}
        />
      ) : null}
    </View>
  );
}

export function OwnTile({ local, ...tile }: Look & Marks & { local: LocalMedia }): ReactElement {
  const stream = useStore(local.state, ({ camera }) => camera.stream);
  const muted = useStore(local.state, ({ microphone }) => !microphone.on);
  const video = stream && <Video stream={stream} fit="cover" mirror={!cameraOf(stream).facesAway} />;
  return <Tile {...tile} own muted={muted} video={video} />;
}

export function SeatTile({ call, away, ...look }: Look & { call: MeetingCall; away?: boolean }): ReactElement {
  const peer = useMedia(call, ({ peers }) => peers[look.cardId]);
  const speaking = useMedia(
    call,
    ({ speaker, talking, status }) => talking && speaker === look.cardId && status === "connected",
  );
  const tile = { ...look, companyId: call.companyId, speaking, poorConnection: peer?.poorConnection };
  if (look.cardId === call.cardId) return <OwnTile {...tile} local={call.local} />;
  const video = peer?.camera && !away ? <Video stream={peer.camera} fit={look.pinned ? "contain" : "cover"} /> : null;
  return <Tile {...tile} away={away} muted={!away && peer?.microphoneOn === false} video={video} />;
}

const useStyles = themedStyles((colors) => ({
  tile: { flex: 1, overflow: "hidden", backgroundColor: colors.field },
  portrait: { flex: 1, alignItems: "center", justifyContent: "center", paddingTop: space.sm },
  faded: { opacity: 0.5 },
  ring: { position: "absolute", inset: 0, borderWidth: 3, borderColor: colors.live },
  // The tile would clip a focus ring drawn around it.
  pin: { outlineOffset: -3 },
  pressed: { backgroundColor: colors.headerPressed },
}));
