import { startTransition, useEffect, useState } from "react";

/**
 * False until the component's first frame is on screen, for work that a tap should not wait for.
 * `useDeferredValue` would start that work at once, ahead of the frame.
 */
export function useDrawn(): boolean {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => setTimeout(() => startTransition(() => setDrawn(true))));
    return () => cancelAnimationFrame(frame);
  }, []);
  return drawn;
}
