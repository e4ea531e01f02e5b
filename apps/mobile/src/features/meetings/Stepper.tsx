import type { ReactElement } from "react";
import { radius, space, themedStyles } from "../../theme";
import { IconButton, Row, Text } from "../../ui";

interface Props {
  labels: [less: string, more: string];
  shown: string;
  value: number;
  step: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ labels: [less, more], shown, value, step, min, max, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row style={styles.box}>
      <IconButton
        icon="minus"
        label={less}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="row" center aria-live="polite" style={styles.shown}>
        {shown}
      </Text>
      <IconButton
        icon="plus"
        label={more}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  box: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.field, backgroundColor: colors.field },
  shown: { flex: 1, paddingVertical: space.sm },
}));
