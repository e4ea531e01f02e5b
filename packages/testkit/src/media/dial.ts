import { Call, type CallOptions } from "@partners/client/call/call";
import type { CallTrack } from "@partners/client/call/platform";
import { ServerSignal } from "@partners/contracts/media";
import type { Seat } from "./stage";

const REDIAL_MS = 100;

/** The real call client on a socket to a stage. `tamper` changes what the engine says before the client hears it. */
export function dial<Track extends CallTrack, Stream>(
  stageUrl: string,
  seat: Seat,
  options: Omit<CallOptions<Track, Stream>, "send">,
  tamper: (signal: ServerSignal) => ServerSignal | undefined = (signal) => signal,
): Call<Track, Stream> {
  let socket: WebSocket;
  const call = new Call({
    ...options,
    send(signal) {
      if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(signal));
    },
  });
  const closed = (): boolean => call.getSnapshot().status === "closed";

  function connect(): void {
    if (closed()) return;
    socket = new WebSocket(`${stageUrl}/ws?${new URLSearchParams({ ...seat, video: String(seat.video) })}`);
    socket.addEventListener("close", () => setTimeout(connect, REDIAL_MS));
    socket.addEventListener("message", ({ data }) => {
      const signal = tamper(ServerSignal.parse(JSON.parse(String(data))));
      if (signal) call.receive(signal);
    });
  }

  connect();
  call.subscribe(() => closed() && socket.close());
  return call;
}
