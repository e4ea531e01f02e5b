import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { Button, formatDay, formatTime } from "../ui";
import type { MomentInputProps } from "./moment-input-props";

/** iOS has an inline control. Android's picker is a dialog. */
export function MomentInput({ label, mode, value, onChange }: MomentInputProps): ReactElement {
  const picker = { mode, value, onValueChange: (_event: unknown, picked: Date) => onChange(picked) };
  if (Platform.OS === "ios") return <DateTimePicker {...picker} display="compact" accessibilityLabel={label} />;
  const shown = mode === "date" ? formatDay(value) : formatTime(value);
  return (
    <Button
      kind="secondary"
      icon={mode === "date" ? "calendar" : "clock"}
      label={shown}
      accessibilityLabel={`${label}, ${shown}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
