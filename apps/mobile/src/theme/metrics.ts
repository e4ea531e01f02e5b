import { textScale } from "../platform/text-scale";

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radius = { field: 8, button: 10, card: 12, sheet: 16, video: 20, composer: 24 } as const;

export const size = { touch: 44, column: 560, discussion: 760, panel: 300, wide: 900 } as const;

const type = (fontSize: number, lineHeight: number, fontWeight: "400" | "700" = "400") => ({
  fontSize: fontSize * textScale,
  lineHeight: lineHeight * textScale,
  fontWeight,
});

export const typeScale = {
  meta: type(12, 16),
  secondary: type(14, 20),
  body: type(15, 21),
  row: type(16, 22),
  header: type(18, 24, "700"),
  title: type(24, 30, "700"),
  display: type(30, 36, "700"),
};
