export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radius = { field: 8, button: 10, card: 12, sheet: 16, video: 20, composer: 24 } as const;

export const size = { touch: 44, column: 560, panel: 300, wide: 900 } as const;

export const typeScale = {
  meta: { fontSize: 12, lineHeight: 16, fontWeight: "400" },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: "400" },
  body: { fontSize: 15, lineHeight: 21, fontWeight: "400" },
  row: { fontSize: 16, lineHeight: 22, fontWeight: "400" },
  header: { fontSize: 18, lineHeight: 24, fontWeight: "700" },
  title: { fontSize: 24, lineHeight: 30, fontWeight: "700" },
  display: { fontSize: 30, lineHeight: 36, fontWeight: "700" },
} as const;
