import { AppState } from "react-native";
import { device } from "../platform/device";
import { refreshCompanies } from "./companies";
import { refetch } from "./queries";
import type { Session } from "./session";

const RECHECK_MS = 4000;

/** Keeps the socket up and the cache caught up, through changes of network and trips to the background. */
export function connect(session: Session): void {
  const { socket, state, queryClient } = session;
  const retryFailed = (): void =>
    void queryClient.invalidateQueries({ predicate: (query) => query.state.status === "error" });

  socket.on("ready", () => {
    state.setState({ reachable: true, socketLost: false });
    void refetch(queryClient, {
      predicate: (query) => query.meta?.catchUp !== false || query.state.status === "error",
    });
  });
  socket.onDrop(() => state.setState({ socketLost: true }));

  const unwatchNetwork = device.watchNetwork((connected) => {
    if (connected) return socket.wake();
    state.setState({ reachable: false });
    socket.drop();
  });
  const foreground = AppState.addEventListener("change", (status) => {
    if (status === "active") socket.wake();
    else void session.cache.save();
  });
  // Requests can fail while the socket lives, and then no reconnection comes to end the outage.
  const recheck = setInterval(() => {
    if (state.getState().reachable || !socket.connected) return;
    refreshCompanies(session);
    retryFailed();
  }, RECHECK_MS);

  session.onEnd(() => {
    unwatchNetwork();
    foreground.remove();
    clearInterval(recheck);
  });
  socket.start();
}
