import type { Pen } from "@partners/client/whiteboard";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { radius, size, space, themedStyles } from "../../theme";
import { Icon, IconButton, Touchable } from "../../ui";

const inks = { Black: "#111827", Blue: "#1264a3", Red: "#dc2626", Green: "#16a34a", Orange: "#f59e0b" };
const widths = { Thin: 4, Medium: 10, Thick: 22 };

export const firstPen: Pen = { color: inks.Black, width: widths.Medium, eraser: false };

interface Props {
  pen: Pen;
  onChange: (pen: Pen) => void;
  onClear?: () => unknown;
}

function Choice({
  label,
  chosen,
  onPress,
  children,
}: {
  label: string;
  chosen: boolean;
  onPress: () => void;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.choice, chosen && styles.chosen]}
    >
      {children}
    </Touchable>
  );
}

export function Toolbar({ pen, onChange, onClear }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View role="radiogroup" aria-label="Pen" style={styles.group}>
        {Object.entries(inks).map(([name, color]) => (
          <Choice
            key={name}
            label={`${name} pen`}
            chosen={!pen.eraser && pen.color === color}
            onPress={() => onChange({ ...pen, color, eraser: false })}
          >
            <View style={[styles.swatch, { backgroundColor: color }]} />
          </Choice>
        ))}
        <Choice label="Eraser" chosen={Boolean(pen.eraser)} onPress={() => onChange({ ...pen, eraser: true })}>
          <Icon name="eraser" size={22} color="text" />
        </Choice>
      </View>
      <View style={styles.group}>
        <View role="radiogroup" aria-label="Width" style={styles.choices}>
          {Object.entries(widths).map(([name, width]) => (
            <Choice key={name} label={name} chosen={pen.width === width} onPress={() => onChange({ ...pen, width })}>
              <View style={[styles.line, { height: width / 2 }]} />
            </Choice>
          ))}
        </View>
        {onClear ? <IconButton icon="trash" label="Clear whiteboard" color="errorText" onPress={onClear} /> : null}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: 6, paddingTop: 6 },
  group: { flexDirection: "row", padding: space.xs / 2, borderRadius: radius.card, backgroundColor: colors.field },
  choices: { flexDirection: "row" },
  choice: {
    width: size.touch,
    height: size.touch,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.button,
  },
  chosen: { backgroundColor: colors.selected, borderWidth: 1, borderColor: colors.accentText },
  swatch: { width: 24, height: 24, borderRadius: 12, borderWidth: 2, borderColor: colors.onFill },
  line: { width: 24, borderRadius: 6, backgroundColor: colors.text },
}));
