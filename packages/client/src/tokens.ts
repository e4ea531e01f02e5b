import { Tokens } from "@partners/contracts/accounts";
import { Refusal } from "./errors";
import { type Api, type TokenSource, unwrap } from "./http";

/** A token is renewed when this share of its life has passed, so that it seldom expires on the way. */
const RENEW_AFTER = 0.9;

export interface RefreshTokenStore {
  /** Nothing in a browser, where a cookie holds the token. */
  load(): Promise<string | undefined>;
  save(token: string): Promise<void>;
}

interface Options {
  /** A client without credentials. */
  api: Api;
  userId: string;
  store: RefreshTokenStore;
  /** What signing in just returned, if it did. */
  first?: Tokens;
  /** The server ended this sign-in. Never called for a network failure. */
  onEnded: () => void;
}

/** Holds one person's access token. Callers that need a new one at the same time share one refresh. */
export class TokenKeeper implements TokenSource {
  private readonly options: Options;
  private current?: { token: string; renewAt: number };
  private renewal?: Promise<string>;
  private ended = false;

  constructor(options: Options) {
    this.options = options;
    if (options.first) this.hold(options.first);
  }

  async accessToken(rejected?: string): Promise<string> {
    if (this.ended) throw signedOut();
    if (this.current && this.current.token !== rejected && Date.now() < this.current.renewAt) return this.current.token;
    this.renewal ??= this.renew().finally(() => {
      this.renewal = undefined;
    });
    return this.renewal;
  }

  /** From now on no request is made in this person's name, and no token is stored. */
  end(): void {
    this.ended = true;
  }

  private async renew(): Promise<string> {
    const { api, store, userId, onEnded } = this.options;
    try {
      const tokens = await unwrap(api.auth.refresh.$post({ json: { refreshToken: await store.load() } }), Tokens);
      // Tabs share one cookie, and another tab may have signed somebody else in.
      if (this.ended || tokens.user.id !== userId) throw signedOut();
      if (tokens.refreshToken) await store.save(tokens.refreshToken);
      this.hold(tokens);
      return tokens.accessToken;
    } catch (error) {
      if (error instanceof Refusal && error.status === 401 && !this.ended) {
        this.end();
        onEnded();
      }
      throw error;
    }
  }

  private hold({ accessToken, expiresIn }: Tokens): void {
    this.current = { token: accessToken, renewAt: Date.now() + expiresIn * 1000 * RENEW_AFTER };
  }
}

const signedOut = (): Refusal => new Refusal(401, { code: "signed_out", message: "You are signed out." });
