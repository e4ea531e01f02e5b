import { type Focus, type Frame, type Layout, layOut, type Size } from "@partners/client/call/layout";
import type { VisibleTile } from "@partners/contracts/media";
import type { Seat } from "@partners/contracts/meeting-room";
import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useEffect, useState, useSyncExternalStore } from "react";
import { AppState, PixelRatio, StyleSheet, View } from "react-native";
import { space } from "../../theme";
import { IconButton, Row, Text } from "../../ui";
import { LiveBoard } from "../whiteboard/LiveBoard";
import { useMedia } from "./hooks";
import type { MeetingCall } from "./meeting-call";
import { ScreenTile, SeatTile } from "./Tile";

interface Props {
  call: MeetingCall;
  seats: Seat[];
  hosting: boolean;
  focus: Focus | null;
  onFocus: (focus: Focus | null) => void;
}

function watchAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}

const cameras = (layout: Layout): Layout["tiles"] =>
  layout.kind === "stage" && layout.focus.kind === "pinned"
    ? [{ cardId: layout.focus.cardId, frame: layout.frame }, ...layout.tiles]
    : layout.tiles;

function viewOf(layout: Layout): VisibleTile[] {
  const tile = (peerId: string, source: VisibleTile["source"], { width, height }: Frame): VisibleTile => ({
    peerId,
    source,
    width: PixelRatio.getPixelSizeForLayoutSize(Math.max(1, width)),
    height: PixelRatio.getPixelSizeForLayoutSize(Math.max(1, height)),
  });
  const screen =
    layout.kind === "stage" && layout.focus.kind === "screen"
      ? [tile(layout.focus.cardId, "screen", layout.frame)]
      : [];
  return [...screen, ...cameras(layout).map(({ cardId, frame }) => tile(cardId, "camera", frame))];
}

/** Asks for the video that is on screen, at its size, and for none while nobody is looking. */
function useView({ media, cardId }: MeetingCall, layout: Layout | undefined): void {
  const focused = useIsFocused();
  const hidden = useSyncExternalStore(watchAppState, () => AppState.currentState === "background");
  useEffect(() => {
    media.setView(layout && focused && !hidden ? viewOf(layout).filter(({ peerId }) => peerId !== cardId) : []);
  }, [media, cardId, layout, focused, hidden]);
  useEffect(() => () => media.setView([]), [media]);
}

export function Stage({ call, seats, hosting, focus, onFocus }: Props): ReactElement {
  const [area, setArea] = useState<Size>();
  const [page, setPage] = useState(0);
  const speakerId = useMedia(call, ({ speaker }) => speaker);
  const cardIds = [...new Set([...seats.map((seat) => seat.cardId), call.cardId])];
  const layout = area && layOut({ area, cardIds, ownId: call.cardId, speakerId, focus, page });
  useView(call, layout);
  return (
    <>
      <View
        style={styles.area}
        onLayout={({
          nativeEvent: {
            layout: { width, height },
          },
        }) => width > 0 && setArea({ width, height })}
      >
        {layout?.kind === "stage" && layout.focus.kind !== "pinned" ? (
          <View style={[styles.placed, layout.frame]}>
            {layout.focus.kind === "screen" ? (
              <ScreenTile call={call} cardId={layout.focus.cardId} />
            ) : (
              <LiveBoard call={call} mayClear={hosting} />
            )}
          </View>
        ) : null}
        {layout &&
          cameras(layout).map(({ cardId, frame }) => {
            const pinned = focus?.kind === "pinned" && focus.cardId === cardId;
            return (
              <View key={cardId} style={[styles.placed, frame]}>
                <SeatTile
                  call={call}
                  cardId={cardId}
                  away={seats.some((seat) => seat.cardId === cardId && seat.held)}
                  small={frame.height < 140}
                  speaking={cardId === speakerId && cardIds.length > 2}
                  pinned={pinned}
                  onTogglePin={
                    cardIds.length > 1 ? () => onFocus(pinned ? null : { kind: "pinned", cardId }) : undefined
                  }
                />
              </View>
            );
          })}
      </View>
      {layout && layout.pageCount > 1 ? (
        <Row style={styles.pager}>
          <IconButton
            icon="chevron-left"
            label="Previous people"
            disabled={layout.page === 0}
            onPress={() => setPage(layout.page - 1)}
          />
          <Text variant="meta" color="secondary">{`${layout.page + 1} of ${layout.pageCount}`}</Text>
          <IconButton
            icon="chevron-right"
            label="More people"
            disabled={layout.page === layout.pageCount - 1}
            onPress={() => setPage(layout.page + 1)}
          />
        </Row>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, marginHorizontal: 6, marginTop: 6, overflow: "hidden" },
  placed: { position: "absolute" },
  pager: { justifyContent: "center", marginBottom: -space.md },
});
