import type { BoardSnapshot } from "@partners/client/whiteboard";
import { board, type StrokeInput } from "@partners/contracts/whiteboard";
import { chunk } from "es-toolkit";
import { memo, type ReactElement, type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";
import { radius } from "../../theme";
import { inkOf, PAPER, pathOf, VIEW_BOX } from "./drawing";

/** A large board is drawn this many strokes at a time, and a new stroke redraws only its own batch. */
const BATCH = 50;

interface Strokes {
  strokes: readonly StrokeInput[];
}

const Paths = ({ strokes }: Strokes): ReactElement[] =>
  strokes.map((stroke) => (
    <Path key={stroke.id} d={pathOf(stroke)} stroke={inkOf(stroke)} strokeWidth={stroke.width} />
  ));

const Batch = memo(
  Paths,
  (before, after) =>
    before.strokes.length === after.strokes.length &&
    before.strokes.every((stroke, index) => stroke === after.strokes[index]),
);

function Layer({ children }: { children: ReactNode }): ReactElement {
  return (
    <Svg viewBox={VIEW_BOX} width="100%" height="100%" style={styles.layer}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        {children}
      </G>
    </Svg>
  );
}

function StoredLayer({ strokes }: Strokes): ReactElement {
  const batches = chunk(strokes, BATCH);
  const [shown, setShown] = useState(1);
  // One batch is always allowed for in advance, so that a stroke that begins it shows at once.
  const wanted = Math.min(shown + 1, batches.length + 1);
  useEffect(() => {
    if (wanted === shown) return undefined;
    const frame = requestAnimationFrame(() => setShown(wanted));
    return () => cancelAnimationFrame(frame);
  }, [wanted, shown]);
  return (
    <Layer>
      {batches.slice(0, shown).map((batch, index) => (
        <Batch key={index} strokes={batch} />
      ))}
    </Layer>
  );
}

interface Props extends BoardSnapshot {
  /** Lies over the paper. `scale` is screen points to a unit of the board. */
  overlay?: (scale: number) => ReactNode;
}

/** The whole board, as large as fits. What is still moving has a layer of its own, and repaints nothing else. */
export function Canvas({ stored, unsettled, overlay }: Props): ReactElement {
  const [scale, setScale] = useState(0);
  return (
    <View
      style={styles.space}
      onLayout={({ nativeEvent: { layout } }) =>
        setScale(Math.min(layout.width / board.width, layout.height / board.height))
      }
    >
      <View
        role="img"
        aria-label="Whiteboard"
        style={[styles.paper, { width: board.width * scale, height: board.height * scale }]}
      >
        <StoredLayer strokes={stored} />
        <Layer>
          <Paths strokes={unsettled} />
        </Layer>
        {overlay?.(scale)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flex: 1, alignItems: "center", justifyContent: "center" },
  paper: { position: "absolute", overflow: "hidden", borderRadius: radius.field / 2, backgroundColor: PAPER },
  layer: { position: "absolute", pointerEvents: "none" },
});
