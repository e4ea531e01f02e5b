import { messageOf } from "@partners/client/errors";
import type { Pen, Whiteboard } from "@partners/client/whiteboard";
import { type ReactElement, useEffect, useState, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import { useSession } from "../../session";
import { Banner, useDialogs } from "../../ui";
import { Canvas } from "./Canvas";
import { useStoredBoard } from "./queries";
import { firstPen, Toolbar } from "./Toolbar";

const ERASER_FACTOR = 4;

interface Props {
  call: { companyId: string; meetingId: string; board: Whiteboard };
  mayClear: boolean;
}

export function LiveBoard({ call: { companyId, meetingId, board }, mayClear }: Props): ReactElement {
  const { socket } = useSession();
  const { confirm, toast } = useDialogs();
  const { data, error, refetch } = useStoredBoard(companyId, meetingId);
  const [pen, setPen] = useState(firstPen);
  useEffect(() => data && board.merge(data.epoch, data.strokes), [board, data]);
  const clear = async (): Promise<void> => {
    const question = {
      title: "Clear the whiteboard?",
      message: "All that is drawn goes, for everyone.",
      confirmLabel: "Clear",
      danger: true,
    };
    if ((await confirm(question)) && !socket.send({ type: "whiteboard.clear", meetingId }))
      toast("The whiteboard can be cleared once you are back online.");
  };
  return (
    <GestureHandlerRootView style={styles.fill}>
      {error && !data ? (
        <Banner
          tone="error"
          message={`Earlier strokes are missing. ${messageOf(error)}`}
          action={{ label: "Try again", onPress: refetch }}
        />
      ) : null}
      <Surface board={board} pen={pen.eraser ? { ...pen, width: pen.width * ERASER_FACTOR } : pen} />
      <Toolbar pen={pen} onChange={setPen} onClear={mayClear ? clear : undefined} />
    </GestureHandlerRootView>
  );
}

function Surface({ board, pen }: { board: Whiteboard; pen: Pen }): ReactElement {
  const snapshot = useSyncExternalStore(board.subscribe, board.getSnapshot);
  return <Canvas {...snapshot} overlay={(scale) => <TouchPad board={board} pen={pen} scale={scale} />} />;
}

function TouchPad({ board, pen, scale }: { board: Whiteboard; pen: Pen; scale: number }): ReactElement {
  const pointOf = ({ x, y }: { x: number; y: number }): number[] => [Math.round(x / scale), Math.round(y / scale)];
  const stroke = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((touch) => board.begin(pen, pointOf(touch)))
    .onUpdate((touch) => board.extend(pointOf(touch)))
    .onFinalize(() => board.finish());
  return (
    <GestureDetector gesture={stroke}>
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
