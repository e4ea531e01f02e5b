import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, cleanup, configure, render, waitFor } from "@testing-library/react-native";
import type { RequestHandler } from "msw";
import { setupServer } from "msw/native";
import { Dimensions } from "react-native";
import { App } from "../app/App";
import { attachFeatures } from "../app/features";
import { Accounts } from "../session/accounts";
import { resetPhone } from "./phone";
import { createStandIn } from "./stand-in";

export const credentials = { email: "mei@example.com", password: "correct horse" };

const network = setupServer();
let running: Accounts | undefined;

/** The current test's server. */
export let standIn = createStandIn();

/** Answers a feature's routes, ahead of the stand-in's own. */
export const serve = (...handlers: RequestHandler[]) => network.use(standIn.gate, ...handlers);

/** Ends the app as the system would, keeping what it stored. */
export async function killApp() {
  const session = running?.state.getState().session;
  cleanup();
  session?.stop();
  await session?.cache.save();
}

/** Starts the whole app on whatever the device has stored. */
export async function launchApp() {
  const accounts = (running = new Accounts(attachFeatures));
  render(<App accounts={accounts} />);
  await act(() => accounts.restore());
  return accounts;
}

/** Starts the app, signed in and connected. Fill `standIn.companies` first. */
export async function launchSignedIn() {
  const accounts = await launchApp();
  await act(() => accounts.enter("signup", credentials));
  const { session } = accounts.state.getState();
  if (!session) throw new Error("Signing up opened no session");
  await waitFor(() => expect(session.socket.connected && session.queryClient.isFetching() === 0).toBe(true));
  return { accounts, session };
}

export const storedText = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

beforeAll(() => {
  // On a cold cache, the first test compiles every screen while it waits.
  configure({ asyncUtilTimeout: 150_000 });
  // The whole app runs on real timers and events, so updates outside `act` are expected.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // `act` turns that on again while it runs, and any timer that fires meanwhile is reported.
  const report = console.error.bind(console);
  console.error = (...parts) => {
    if (!/not wrapped in act|inside an `act` scope/.test(String(parts[0]))) report(...parts);
  };
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  network.listen({ onUnhandledRequest: "error" });
});

beforeEach(async () => {
  standIn = createStandIn();
  network.resetHandlers(standIn.gate, ...standIn.routes);
  Object.defineProperty(globalThis, "WebSocket", { value: standIn.bus.WebSocket, configurable: true, writable: true });
  resetPhone();
  await AsyncStorage.clear();
});

afterEach(killApp);
afterAll(() => network.close());
