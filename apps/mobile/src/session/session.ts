import { type Api, createApi, unwrap } from "@partners/client/http";
import { Socket } from "@partners/client/socket";
import { type RefreshTokenStore, TokenKeeper } from "@partners/client/tokens";
import type { Tokens } from "@partners/contracts/accounts";
import type { QueryClient } from "@tanstack/react-query";
import { createStore } from "zustand/vanilla";
import { type Persistence, persistCache } from "./persistence";
import { companyKey, createQueryClient } from "./queries";
import type { DeviceStorage } from "./storage";

export interface SessionState {
  /** Whether the last request was answered properly. */
  reachable: boolean;
  socketLost: boolean;
  /** The company that is watching this screen. Nothing of any other company may be shown meanwhile. */
  sharingWith: string | null;
}

export type Purge =
  | { scope: "account" }
  | { scope: "company"; companyId: string }
  | { scope: "teams"; companyId: string; teamIds: string[] };

interface Options {
  server: string;
  userId: string;
  storage: DeviceStorage;
  refreshTokens: RefreshTokenStore;
  first?: Tokens;
  onEnded: () => void;
}

/** One signed-in account on one server: its client, socket, cache and storage. */
export class Session {
  readonly server: string;
  readonly userId: string;
  readonly api: Api;
  readonly socket: Socket;
  readonly storage: DeviceStorage;
  readonly queryClient: QueryClient = createQueryClient();
  readonly cache: Persistence;
  readonly state = createStore<SessionState>(() => ({ reachable: true, socketLost: false, sharingWith: null }));
  private readonly tokens: TokenKeeper;
  private readonly life = new AbortController();
  private readonly purgeHandlers: ((purge: Purge) => unknown)[] = [];
  private readonly unsentCounters: ((companyId?: string) => number | Promise<number>)[] = [];

  constructor({ server, userId, storage, refreshTokens, first, onEnded }: Options) {
    const onReachable = (reachable: boolean): void => this.state.setState({ reachable });
    this.server = server;
    this.userId = userId;
    this.storage = storage;
    this.cache = persistCache(this.queryClient, storage);
    this.tokens = new TokenKeeper({
      api: createApi(server, { onReachable }),
      userId,
      store: refreshTokens,
      first,
      onEnded,
    });
    this.api = createApi(server, { auth: this.tokens, onReachable });
    this.socket = new Socket({
      server,
      token: (retrying) => this.socketToken(retrying),
      onSignedOut: () => void this.probe().catch(() => undefined),
    });
  }

  /** Aborted when the session ends. */
  get signal(): AbortSignal {
    return this.life.signal;
  }

  onEnd(handler: () => void): void {
    this.signal.addEventListener("abort", handler);
  }

  /** For what the cache and `storage` do not hold: memory, files, reminders, lists that span companies. */
  onPurge(handler: (purge: Purge) => unknown): void {
    this.purgeHandlers.push(handler);
  }

  /** Lets signing out and leaving warn of the drafts and queued messages that they would discard. */
  countUnsentWith(counter: (companyId?: string) => number | Promise<number>): void {
    this.unsentCounters.push(counter);
  }

  async unsent(companyId?: string): Promise<number> {
    const counts = await Promise.all(this.unsentCounters.map(async (counter) => counter(companyId)));
    return counts.reduce((total, count) => total + count, 0);
  }

  async purge(purge: Purge): Promise<void> {
    if (purge.scope === "account") this.stop();
    const work = this.purgeHandlers.map(async (handler) => handler(purge));
    if (purge.scope === "account") {
      this.queryClient.clear();
      work.push(this.storage.purge());
    } else if (purge.scope === "company") {
      this.queryClient.removeQueries({ queryKey: companyKey(purge.companyId) });
      work.push(this.storage.company(purge.companyId).purge());
    } else {
      void this.queryClient.resetQueries({ queryKey: companyKey(purge.companyId) });
    }
    await Promise.all(work.map((step) => step.catch(console.warn)));
    await this.cache.save();
  }

  /** Ends all activity, and keeps what is stored. */
  stop(): void {
    this.life.abort();
    this.socket.stop();
    this.tokens.end();
  }

  /** A small request, which renews a rejected token, notices an ended sign-in and updates `reachable`. */
  private probe(): Promise<void> {
    return unwrap(this.api.companies.$get({ query: { limit: "1" } }));
  }

  private async socketToken(retrying: boolean): Promise<string> {
    if (retrying || !this.state.getState().reachable) await this.probe();
    return this.tokens.accessToken();
  }
}

/** Gives each session its own copy of something, made on first use. */
export function perSession<Value>(create: (session: Session) => Value): (session: Session) => Value {
  const values = new WeakMap<Session, Value>();
  return (session) => {
    const value = values.get(session) ?? create(session);
    values.set(session, value);
    return value;
  };
}
