import { Unreachable } from "@partners/client/errors";
import { type Api, createApi, unwrap } from "@partners/client/http";
import { type SignInInput, Tokens } from "@partners/contracts/accounts";
import * as z from "zod";
import { createStore } from "zustand/vanilla";
import { device } from "../platform/device";
import { secrets } from "../platform/secrets";
import { Session } from "./session";
import { DeviceStorage } from "./storage";

const REFRESH_TOKEN = "partners.refresh-token";
const TOKEN_TO_REVOKE = "partners.token-to-revoke";

const Account = z.object({ server: z.string(), userId: z.string() });
type Account = z.infer<typeof Account>;

interface AccountsState {
  loaded: boolean;
  server: string;
  session: Session | null;
  /** Why the person is back at Sign-in, when they did not ask to be. */
  notice: string | null;
}

/** Which server this device talks to, and who is signed in there. */
export class Accounts {
  readonly state = createStore<AccountsState>(() => ({
    loaded: false,
    server: device.defaultServer,
    session: null,
    notice: null,
  }));
  readonly storage = new DeviceStorage();
  private readonly attach: (session: Session) => void;
  private restoring?: Promise<void>;
  private ending: Promise<void> = Promise.resolve();

  constructor(attach: (session: Session) => void) {
    this.attach = attach;
  }

  /** A client without credentials. */
  get api(): Api {
    return createApi(this.state.getState().server);
  }

  /** Opens the stored account from the device alone, without waiting for the network. */
  restore(): Promise<void> {
    return (this.restoring ??= this.load());
  }

  async enter(how: "login" | "signup", credentials: SignInInput): Promise<void> {
    await this.ending;
    await this.finishSignOut();
    const tokens = await unwrap(
      this.api.auth[how].$post({ json: { ...credentials, ...device.signInOptions } }),
      Tokens,
    );
    const account = { server: this.state.getState().server, userId: tokens.user.id };
    if (tokens.refreshToken) await secrets.set(REFRESH_TOKEN, tokens.refreshToken);
    // A browser's cookie is now this account's, so the last sign-out must not be repeated.
    if (device.signInOptions.cookie) await this.storage.remove("signed-out");
    await this.storage.set("account", account);
    await this.open(account, tokens);
  }

  /** Takes the account off this device at once, online or not, and tells the server when it can. */
  async signOut(notice: string | null = null): Promise<void> {
    const { session } = this.state.getState();
    if (!session) return;
    session.stop();
    const removal = this.remove(session).finally(() => {
      device.forgetAddress();
      this.state.setState({ session: null, notice });
    });
    this.ending = removal.then(() => this.finishSignOut()).catch(console.warn);
    await removal;
  }

  async chooseServer(server: string): Promise<void> {
    if (device.visitServer) return device.visitServer(server);
    await this.signOut();
    await this.storage.set("server", server);
    this.state.setState({ server });
  }

  private async load(): Promise<void> {
    const [server, account] = await Promise.all([
      this.storage.get("server", z.string()),
      this.storage.get("account", Account),
    ]);
    if (server) this.state.setState({ server });
    if (account) await this.open(account);
    else this.ending = this.finishSignOut();
    this.state.setState({ loaded: true });
  }

  private async open(account: Account, first?: Tokens): Promise<void> {
    const session = new Session({
      ...account,
      first,
      storage: this.storage.account(account.server, account.userId),
      refreshTokens: { load: () => secrets.get(REFRESH_TOKEN), save: (token) => secrets.set(REFRESH_TOKEN, token) },
      onEnded: () => void this.signOut("You were signed out. Sign in again to go on."),
    });
    await session.cache.start(session.signal);
    this.attach(session);
    this.state.setState({ server: account.server, session, notice: null });
  }

  private async remove(session: Session): Promise<void> {
    await session.purge({ scope: "account" });
    // Another tab may have signed somebody else in, whose record and cookie are not ours to remove.
    if ((await this.storage.get("account", Account))?.userId !== session.userId) return;
    const token = await secrets.get(REFRESH_TOKEN);
    if (token) await secrets.set(TOKEN_TO_REVOKE, token);
    await this.storage.set("signed-out", session.server);
    await Promise.all([secrets.remove(REFRESH_TOKEN), this.storage.remove("account")]);
  }

  /** Revokes the token of the last sign-out, at the server that issued it, unless that is still out of reach. */
  private async finishSignOut(): Promise<void> {
    const server = await this.storage.get("signed-out", z.string());
    if (!server) return;
    try {
      await unwrap(createApi(server).auth.logout.$post({ json: { refreshToken: await secrets.get(TOKEN_TO_REVOKE) } }));
    } catch (error) {
      if (error instanceof Unreachable) return;
    }
    await Promise.all([secrets.remove(TOKEN_TO_REVOKE), this.storage.remove("signed-out")]);
  }
}
