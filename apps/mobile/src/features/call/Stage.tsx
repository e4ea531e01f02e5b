import { type Focus, type Layout, layOut, type Size } from "@partners/client/call/layout";
import type { Seat } from "@partners/contracts/meeting-room";
import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../theme";
import { IconButton, Row, Text } from "../../ui";
import { LiveBoard } from "../whiteboard/LiveBoard";
import { useMedia } from "./hooks";
import type { MeetingCall } from "./meeting-call";
import { OwnShare, SharedScreen } from "./SharedScreen";
import { SeatTile } from "./Tile";
import { type Picture, useView } from "./view";

interface Props {
  call: MeetingCall;
  seats: Seat[];
  hosting: boolean;
  focus: Focus | null;
  onFocus: (focus: Focus | null) => void;
}

const camerasOf = (layout: Layout): Layout["tiles"] =>
  layout.kind === "stage" && layout.focus.kind === "pinned"
    ? [{ cardId: layout.focus.cardId, frame: layout.frame }, ...layout.tiles]
    : layout.tiles;

function picturesOf(layout: Layout): Picture[] {
  const cameras = camerasOf(layout).map(({ cardId, frame }): Picture => ({
    peerId: cardId,
    source: "camera",
    ...frame,
  }));
  return layout.kind === "stage" && layout.focus.kind === "screen"
    ? [{ peerId: layout.focus.cardId, source: "screen", ...layout.frame }, ...cameras]
    : cameras;
}

export function Stage({ call, seats, hosting, focus, onFocus }: Props): ReactElement {
  const [area, setArea] = useState<Size>();
  const [page, setPage] = useState(0);
  const speakerId = useMedia(call, ({ speaker }) => speaker);
  const cardIds = [...new Set([...seats.map((seat) => seat.cardId), call.cardId])];
  const layout = area && layOut({ area, cardIds, ownId: call.cardId, speakerId, focus, page });
  const inFront = useIsFocused();
  useView(call, layout && inFront ? picturesOf(layout) : []);
  return (
    <>
      <View
        style={styles.area}
        onLayout={({ nativeEvent: { layout: box } }) =>
          box.width > 0 && setArea({ width: box.width, height: box.height })
        }
      >
        {layout?.kind === "stage" && layout.focus.kind !== "pinned" ? (
          <View style={[styles.placed, layout.frame]}>
            {layout.focus.kind === "board" ? (
              <LiveBoard call={call} mayClear={hosting} />
            ) : layout.focus.cardId === call.cardId ? (
              <OwnShare call={call} />
            ) : (
              <SharedScreen key={layout.focus.cardId} call={call} cardId={layout.focus.cardId} frame={layout.frame} />
            )}
          </View>
        ) : null}
        {layout &&
          camerasOf(layout).map(({ cardId, frame }) => {
            const pinned = focus?.kind === "pinned" && focus.cardId === cardId;
            const togglePin = (): void => onFocus(pinned ? null : { kind: "pinned", cardId });
            return (
              <View key={cardId} style={[styles.placed, frame]}>
                <SeatTile
                  call={call}
                  cardId={cardId}
                  away={seats.some((seat) => seat.cardId === cardId && seat.held)}
                  height={frame.height}
                  pinned={pinned}
                  onTogglePin={cardIds.length > 1 ? togglePin : undefined}
                />
              </View>
            );
          })}
      </View>
      {layout && layout.pageCount > 1 ? <Pager page={layout.page} count={layout.pageCount} onTurn={setPage} /> : null}
    </>
  );
}

/** It goes round, so that neither button is ever disabled under the keyboard's focus. */
function Pager({ page, count, onTurn }: { page: number; count: number; onTurn: (page: number) => void }): ReactElement {
  return (
    <Row style={styles.pager}>
      <IconButton icon="chevron-left" label="Previous people" onPress={() => onTurn((page + count - 1) % count)} />
      <Text variant="meta" color="secondary" aria-live="polite">{`${page + 1} of ${count}`}</Text>
      <IconButton icon="chevron-right" label="More people" onPress={() => onTurn((page + 1) % count)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, margin: 6, overflow: "hidden" },
  placed: { position: "absolute" },
  pager: { justifyContent: "center", marginVertical: -space.xs },
});
