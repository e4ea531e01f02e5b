export { useAppNavigation, useOpen } from "./hooks";
export type { Target } from "./routes";
