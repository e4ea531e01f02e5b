import { Call } from "@partners/client/call/call";
import { Refusal } from "@partners/client/errors";
import { unwrap } from "@partners/client/http";
import { boardEvents, Whiteboard } from "@partners/client/whiteboard";
import type { ServerEvent, ServerEventOf } from "@partners/contracts/events";
import type { VisibleTile } from "@partners/contracts/media";
import { Admission, type UnseatReason } from "@partners/contracts/meeting-room";
import type { Meeting } from "@partners/contracts/meetings";
import { randomUUID } from "expo-crypto";
import { createStore, type StoreApi } from "zustand/vanilla";
import { type Stream, type Track, webrtc } from "../../platform/call/webrtc";
import { refetch, type Session } from "../../session";
import { isolate } from "../../ui";
import { boardKey } from "../whiteboard/queries";
import { currentCallOf } from "./current";
import { type LocalMedia, type LocalState, sensors } from "./local-media";
import { watchNetwork } from "./network";
import { ScreenShare } from "./screen-share";

type RoomEventType = Extract<ServerEvent, { meetingId: string }>["type"];

interface CallState {
  admission: Admission;
  /** Something to tell the person once. */
  notice: { message: string } | null;
  /** Who last began to draw on the whiteboard. */
  drawerId: string | null;
  ended: UnseatReason | null;
}

interface Entry {
  session: Session;
  meeting: Meeting;
  cardId: string;
  local: LocalMedia;
}

const admit = (session: Session, id: string): Promise<Admission> =>
  unwrap(session.api.meetings[":id"].join.$post({ param: { id } }), Admission);

/** Takes a seat and makes it this device's call. The call before it is left only once the seat is certain. */
export async function enterMeeting(entry: Entry): Promise<MeetingCall> {
  const admission = await admit(entry.session, entry.meeting.id);
  const current = currentCallOf(entry.session);
  current.getState().call?.leave();
  const call = new MeetingCall(entry, admission);
  current.setState({ call });
  return call;
}

/** This device's stay in one meeting: it ties the seat, the media, the share and the whiteboard to the socket. */
export class MeetingCall {
  readonly meetingId: string;
  readonly title: string;
  readonly companyId: string;
  readonly teamId: string;
  readonly cardId: string;
  readonly local: LocalMedia;
  readonly media: Call<Track, Stream>;
  readonly share: ScreenShare;
  readonly board: Whiteboard;
  readonly state: StoreApi<CallState>;
  private readonly session: Session;
  private readonly views = new Map<string, VisibleTile[]>();
  private readonly undo: (() => void)[] = [];

  constructor({ session, meeting, cardId, local }: Entry, admission: Admission) {
    const { id: meetingId, companyId, teamId } = meeting;
    const { socket } = session;
    this.session = session;
    this.meetingId = meetingId;
    this.title = meeting.title;
    this.companyId = companyId;
    this.teamId = teamId;
    this.cardId = cardId;
    this.local = local;
    this.state = createStore<CallState>(() => ({ admission, notice: null, drawerId: null, ended: null }));
    const { onQuiet, onSilent, stop } = watchNetwork(socket, () => this.media.rebuild());
    this.undo.push(stop);
    this.media = new Call<Track, Stream>({
      platform: webrtc,
      send: (signal) => socket.send({ type: "media.signal", meetingId, signal }),
      onQuiet,
      onSilent,
      onMuted: () => {
        local.turn("microphone", false);
        this.tell("The host muted you. You can unmute yourself.");
      },
    });
    this.share = new ScreenShare({
      send: (type) => socket.send({ type, meetingId }),
      setTrack: (track) => this.media.setTrack("screen", track),
      onExposed: (exposed) => session.state.setState({ sharingWith: exposed ? companyId : null }),
      onFailed: () => this.tell("Your screen could not be captured. Check that the system allows screen recording."),
    });
    this.board = new Whiteboard({
      meetingId,
      epoch: admission.boardEpoch,
      send: (event) => socket.send(event),
      newId: randomUUID,
      onRefused: () => this.tell("That stroke was not saved. If the whiteboard is full, the host can clear it."),
    });
    this.followServer();
    this.seat(admission);
    this.undo.push(
      local.state.subscribe((state, before) => this.sendSensors(state, before)),
      local.hold(),
    );
    this.sendSensors(local.state.getState());
  }

  leave(): void {
    const { admission, ended } = this.state.getState();
    if (ended) return;
    const { roomToken } = admission;
    const request = this.session.api.meetings[":id"].leave.$post({
      param: { id: this.meetingId },
      json: { roomToken },
    });
    // Without a network the seat frees itself when its hold runs out.
    unwrap(request).catch(() => undefined);
    this.end("left");
  }

  end(reason: UnseatReason): void {
    if (this.state.getState().ended) return;
    this.media.close();
    this.share.drop();
    this.board.pause();
    for (const step of this.undo) step();
    this.state.setState({ ended: reason });
    currentCallOf(this.session).setState({ call: null });
  }

  /** The room and the floating tile each say what they show, in whatever order they come and go. */
  watch(viewer: string, tiles: VisibleTile[]): void {
    if (tiles.length > 0) this.views.set(viewer, tiles);
    else this.views.delete(viewer);
    this.media.setView([...this.views.values()].flat());
  }

  tell(message: string): void {
    this.state.setState({ notice: { message } });
  }

  refuseShare(sharerName: string): void {
    this.share.drop();
    this.tell(`${isolate(sharerName)} is sharing. Only one screen can be shared at a time.`);
  }

  private seat(admission: Admission): void {
    if (this.state.getState().ended) return;
    this.state.setState({ admission });
    if (!admission.video) this.local.turn("camera", false);
    this.open();
  }

  private open(): void {
    const { roomToken } = this.state.getState().admission;
    this.session.socket.send({ type: "media.open", meetingId: this.meetingId, roomToken });
  }

  /** If this fails for want of a network, the next connection presents the dead token and leads here again. */
  private async reseat(): Promise<void> {
    this.board.pause();
    try {
      this.seat(await admit(this.session, this.meetingId));
      // Nobody without a seat is told of strokes.
      void refetch(this.session.queryClient, { queryKey: boardKey(this.companyId, this.meetingId) });
    } catch (error) {
      if (error instanceof Refusal) this.end(error.code === "meeting_ended" ? "ended" : "timed_out");
      else this.session.socket.drop();
    }
  }

  private sendSensors(state: LocalState, before?: LocalState): void {
    for (const sensor of sensors) {
      const { on, stream } = state[sensor];
      if (state[sensor] !== before?.[sensor]) this.media.setTrack(sensor, (on && stream?.getTracks()[0]) || null);
    }
  }

  private on<Type extends RoomEventType>(type: Type, handler: (event: ServerEventOf<Type>) => void): void {
    const ours = (event: ServerEvent): boolean => "meetingId" in event && event.meetingId === this.meetingId;
    this.undo.push(this.session.socket.on(type, (event) => ours(event) && handler(event)));
  }

  private followServer(): void {
    const { socket } = this.session;
    this.undo.push(
      socket.on("ready", () => this.open()),
      socket.onDrop(() => this.board.pause()),
    );
    this.on("media.reopen", () => this.open());
    this.on("media.signal", ({ signal }) => {
      this.media.receive(signal);
      if (signal.kind !== "welcome") return;
      this.share.resume();
      this.board.resume();
    });
    this.on("meeting.unseated", ({ reason }) => (reason === "timed_out" ? void this.reseat() : this.end(reason)));
    this.on("share.granted", ({ cardId }) => cardId === this.cardId && this.share.granted());
    this.on("share.refused", ({ sharerName }) => this.refuseShare(sharerName));
    this.on("share.stopped", () => this.share.phase === "sharing" && this.share.drop());
    this.on("whiteboard.drawing", ({ cardId, from }) => from === 0 && this.state.setState({ drawerId: cardId }));
    for (const type of boardEvents) this.on(type, (event) => this.board.receive(event));
  }
}
