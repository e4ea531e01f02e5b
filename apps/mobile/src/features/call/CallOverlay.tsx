export function CallOverlay(): null {
  return null;
}
