import { afterEach, expect, jest, test } from "bun:test";
import { Call } from "@partners/client/call/call";
import * as fc from "fast-check";
import { Room } from "../src/rooms/room";

afterEach(() => void jest.useRealTimers());

/** The real room and call client, with a socket that delays and loses signals, and connections that only keep state. */
class World {
  toClient = [];
  toServer = [];
  socketUp = true;
  connections = [];
  room = this.newRoom();
  call = new Call({
    send: (signal) => this.socketUp && this.toServer.push(signal),
    platform: { createConnection: () => this.newConnection(), createStream: (track) => track },
  });

  newRoom() {
    const room = new Room("room", {
      emit: ({ signal }) => signal && this.socketUp && room === this.room && this.toClient.push(signal),
      iceServers: () => [],
      log: console,
      command({ type, session }) {
        if (type !== "offer") return;
        room.report({ type: "answer", session, sdp: session });
        room.report({ type: "connection", session, up: true });
      },
    });
    return room;
  }

  newConnection() {
    const sender = { replaceTrack: async () => {}, getParameters: () => ({ encodings: [] }) };
    const connection = {
      connectionState: "new",
      localDescription: { sdp: "offer" },
      become(state) {
        if (this.connectionState === "closed") return;
        this.connectionState = state;
        this.onconnectionstatechange();
      },
      addTransceiver: () => ({ sender }),
      getStats: async () => [{ type: "candidate-pair", bytesReceived: performance.now() }],
      setLocalDescription: async () => {},
      async setRemoteDescription({ sdp }) {
        this.session = sdp;
        this.become("connected");
      },
      close: () => (connection.connectionState = "closed"),
    };
    this.connections.push(connection);
    return connection;
  }

  get peer() {
    return this.room.peers.get("ann");
  }

  steps = {
    clientHears: () => this.toClient.length > 0 && this.call.receive(this.toClient.shift()),
    serverHears: () => this.toServer.length > 0 && this.room.signal(this.peer, this.toServer.shift()),
    timePasses: () => jest.advanceTimersByTime(600),
    socketDrops: () => Object.assign(this, { socketUp: false, toClient: [], toServer: [] }),
    socketReturns: () => {
      if (this.socketUp) return;
      this.socketUp = true;
      this.room.open("ann", true);
    },
    serverRestarts: () => {
      this.steps.socketDrops();
      this.room = this.newRoom();
    },
    forwarderCrashes: () => this.room.relocate(0),
    networkChanges: () => this.call.rebuild(),
    connectionFails: () => this.connections.at(-1)?.become("failed"),
  };

  async take(step) {
    this.steps[step]();
    await new Promise((resolve) => setImmediate(resolve));
  }
}

test("after any run of faults, client and engine settle on one live session, with the microphone as it was", () => {
  jest.useFakeTimers();
  const faults = fc.constantFrom(...Object.keys(new World().steps), "clientHears", "serverHears");
  const property = fc.asyncProperty(fc.array(faults, { maxLength: 30, size: "max" }), async (steps) => {
    const world = new World();
    world.call.setTrack("microphone", { kind: "audio" });
    world.room.open("ann", true);
    for (const step of [...steps, "socketReturns"]) await world.take(step);
    for (let round = 0; round < 5; round++) {
      await world.take("timePasses");
      while (world.toClient.length + world.toServer.length > 0) {
        await world.take("clientHears");
        await world.take("serverHears");
      }
    }
    const open = world.connections.filter(({ connectionState }) => connectionState !== "closed");
    expect(open).toMatchObject([{ connectionState: "connected", session: world.peer.session }]);
    expect(world.call.getSnapshot()).toMatchObject({ status: "connected", peers: { ann: { microphoneOn: true } } });
    world.call.close();
    jest.clearAllTimers();
  });
  return fc.assert(property, { seed: 5, numRuns: 400 });
});
