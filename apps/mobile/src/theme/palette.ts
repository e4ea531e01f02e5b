const shared = {
  accent: "#1264a3",
  success: "#007a5a",
  danger: "#dc2626",
  live: "#22c55e",
  warning: "#f59e0b",
  onFill: "#ffffff",
  onWarning: "#111827",
  onHeader: "#ffffff",
  onHeaderMuted: "#c3c8d0",
  onHeaderAccent: "#7cb9f0",
  headerPressed: "rgba(255, 255, 255, 0.15)",
  scrim: "rgba(0, 0, 0, 0.4)",
  stage: "#000000",
  overVideo: "rgba(0, 0, 0, 0.7)",
};

export const lightColors = {
  ...shared,
  surface: "#ffffff",
  field: "#f9fafb",
  pressed: "#f3f4f6",
  selected: "#eff6ff",
  text: "#111827",
  secondary: "#374151",
  muted: "#656c7a",
  border: "#e5e7eb",
  header: "#111827",
  accentText: "#1264a3",
  successText: "#00694d",
  successFill: "#ecfdf5",
  warningText: "#92400e",
  warningFill: "#fffbeb",
  errorText: "#b91c1c",
  errorFill: "#fef2f2",
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...shared,
  surface: "#1a1d21",
  field: "#222529",
  pressed: "#2c2f33",
  selected: "#1e3a5f",
  text: "#e5e7eb",
  secondary: "#d1d5db",
  muted: "#a3aab6",
  border: "#374151",
  header: "#0d0f12",
  accentText: "#7cb9f0",
  successText: "#6ee7b7",
  successFill: "#06352a",
  warningText: "#fcd34d",
  warningFill: "#3b2a08",
  errorText: "#fca5a5",
  errorFill: "#450a0a",
};

/** Grounds for initials. White text has a contrast above 4.5 on each. */
export const tileColors = ["#1264a3", "#007a5a", "#b45309", "#be185d", "#0e7490", "#4338ca", "#b91c1c", "#4d7c0f"];
