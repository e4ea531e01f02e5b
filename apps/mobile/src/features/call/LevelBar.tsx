import { range } from "es-toolkit";
import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";
import { meterLevel } from "../../platform/call/level";
import type { Stream } from "../../platform/call/webrtc";
import { themedStyles } from "../../theme";
import { Icon, Row } from "../../ui";

const SEGMENTS = 16;
const READ_EVERY_MS = 100;

export function LevelBar({ microphone }: { microphone: Stream | null }): ReactElement {
  const styles = useStyles();
  const [level, setLevel] = useState(0);
  useEffect(() => {
    if (!microphone) return undefined;
    const meter = meterLevel(microphone);
    // The root spreads ordinary speech over the bar, and the slow fall makes a short sound visible.
    const show = (amplitude: number): void =>
      setLevel((last) => Math.max(last - 2, Math.round(Math.sqrt(amplitude) * SEGMENTS)));
    const timer = setInterval(() => void meter.read().then(show, () => undefined), READ_EVERY_MS);
    return () => {
      clearInterval(timer);
      meter.close();
    };
  }, [microphone]);
  const lit = microphone ? level : 0;
  return (
    <Row
      gap="xs"
      role="meter"
      aria-label="Microphone level"
      aria-valuemin={0}
      aria-valuemax={SEGMENTS}
      aria-valuenow={lit}
      style={styles.bar}
    >
      <Icon name={microphone ? "mic" : "mic-off"} size={16} />
      {range(SEGMENTS).map((index) => (
        <View key={index} style={[styles.segment, index < lit && styles.lit]} />
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { alignSelf: "center" },
  segment: { width: 8, height: 6, borderRadius: 3, backgroundColor: colors.border },
  lit: { backgroundColor: colors.live },
}));
