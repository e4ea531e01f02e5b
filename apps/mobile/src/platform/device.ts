import { addEventListener, configure } from "@react-native-community/netinfo";
import Constants from "expo-constants";
import { modelName } from "expo-device";
import * as z from "zod";

const Extra = z.object({ server: z.string() });

export const device = {
  /** The server that this build was made for. */
  defaultServer: Extra.safeParse(Constants.expoConfig?.extra).data?.server ?? "http://127.0.0.1:3000",
  /** What signing in tells the server about this device. */
  signInOptions: { cookie: false, deviceName: modelName?.slice(0, 80) },
  /** In a browser each server serves its own app, so choosing another leaves this page. */
  visitServer: undefined as ((server: string) => void) | undefined,

  /** In a browser, keeps the next person from landing on the last one's address. */
  forgetAddress: (): void => undefined,

  watchNetwork(onChange: (connected: boolean) => void): () => void {
    // NetInfo's own reachability test would call a Google address.
    configure({ reachabilityShouldRun: () => false });
    return addEventListener(({ isConnected }) => onChange(isConnected !== false));
  },
};
