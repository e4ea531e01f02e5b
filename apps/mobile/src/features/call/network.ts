import type { Socket } from "@partners/client/socket";
import NetInfo from "@react-native-community/netinfo";

interface NetworkWatch {
  onQuiet: () => void;
  onSilent: () => void;
  stop: () => void;
}

/** A new address kills the socket as silently as it does the media, which cannot be rebuilt without a live one. */
export function watchNetwork(socket: Socket, onMoved: () => void): NetworkWatch {
  let network: string | undefined;
  let unanswered = false;
  const replaceSocket = (): void => {
    socket.drop();
    socket.wake();
  };
  const stops = [
    socket.on("pong", () => (unanswered = false)),
    socket.on("ready", () => (unanswered = false)),
    NetInfo.addEventListener(({ type, details, isConnected }) => {
      if (!isConnected) return;
      const before = network;
      network = JSON.stringify([type, details && "ipAddress" in details ? details.ipAddress : null]);
      if (!before || network === before) return;
      replaceSocket();
      onMoved();
    }),
  ];
  return {
    onQuiet: () => (unanswered = socket.send({ type: "ping" })),
    onSilent: () => unanswered && replaceSocket(),
    stop: () => stops.forEach((stop) => stop()),
  };
}
