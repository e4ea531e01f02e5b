import { type ReactNode, useEffect } from "react";

export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    // Browsers offer service workers only on HTTPS and loopback. Elsewhere the app needs the server to start.
    if (!__DEV__ && "serviceWorker" in navigator)
      navigator.serviceWorker.register("/app/worker.js").catch(() => undefined);
  }, []);
  return children;
}
