import type { ReactElement } from "react";
import { useColorScheme } from "react-native";
import { radius, space, typeScale, useColors } from "../theme";
import type { MomentInputProps } from "./moment-input-props";

export function MomentInput({ label, mode, value, onChange }: MomentInputProps): ReactElement {
  const colors = useColors();
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const local = new Date(value.getTime() - value.getTimezoneOffset() * 60_000).toISOString();
  const parts = { date: local.slice(0, 10), time: local.slice(11, 16) };

  function change(typed: string): void {
    const { date, time } = mode === "date" ? { ...parts, date: typed } : { ...parts, time: typed };
    const picked = new Date(`${date}T${time}`);
    if (!Number.isNaN(picked.getTime())) onChange(picked);
  }

  // Uncontrolled, so that a half-typed value stays until the field is left.
  return (
    <input
      type={mode}
      aria-label={label}
      max={mode === "date" ? "2999-12-31" : undefined}
      defaultValue={parts[mode]}
      onChange={({ target }) => change(target.value)}
      onBlur={({ target }) => (target.value = parts[mode])}
      style={{
        flex: "1 1 8em",
        minWidth: 0,
        minHeight: 46,
        padding: `0 ${space.md}px`,
        border: `1px solid ${colors.border}`,
        borderRadius: radius.field,
        background: colors.field,
        color: colors.text,
        colorScheme,
        font: `${typeScale.row.fontSize}px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`,
      }}
    />
  );
}
