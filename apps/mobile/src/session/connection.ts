import { Unreachable } from "@partners/client/errors";
import type { Query } from "@tanstack/react-query";
import { AppState } from "react-native";
import { device } from "../platform/device";
import { refreshCompanies } from "./companies";
import { refetch } from "./queries";
import type { Session } from "./session";

const RECHECK_MS = 4000;

/** Keeps the socket up and the cache caught up, through changes of network and trips to the background. */
export function connect(session: Session): void {
  const { socket, state, queryClient } = session;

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
    if (!socket.connected) return;
    if (!state.getState().reachable) refreshCompanies(session);
    const predicate = (query: Query): boolean => query.state.error instanceof Unreachable;
    void queryClient.invalidateQueries({ predicate }, { cancelRefetch: false });
  }, RECHECK_MS);

  session.onEnd(() => {
    unwatchNetwork();
    foreground.remove();
    clearInterval(recheck);
  });
  socket.start();
}
