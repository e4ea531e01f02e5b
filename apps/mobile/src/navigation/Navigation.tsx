import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useState } from "react";
import { Platform } from "react-native";
import { useAccounts } from "../session";
import { useColors } from "../theme";
import { DialogsProvider } from "../ui";
import { IncomingLinks, keepForSignIn } from "./IncomingLinks";
import { addressOf, awaitsSignIn, linkConfig, stackAt } from "./links";
import { RootStack } from "./RootStack";

/** Mounted anew for each account and server. `overlays` lie above the screens, and can navigate. */
export function Navigation({ signedIn, overlays }: { signedIn: boolean; overlays?: ReactNode }): ReactElement {
  const accounts = useAccounts();
  const { surface, accentText, text, border, danger } = useColors();
  const [ready, setReady] = useState(false);
  const getStateFromPath = (path: string): ReturnType<typeof stackAt> => {
    if (!signedIn && awaitsSignIn(path)) void keepForSignIn(accounts, path);
    return stackAt(path, signedIn);
  };
  return (
    <NavigationContainer
      theme={{
        ...DefaultTheme,
        colors: { primary: accentText, background: surface, card: surface, text, border, notification: danger },
      }}
      linking={{
        enabled: Platform.OS === "web",
        prefixes: [],
        config: linkConfig,
        getStateFromPath,
        getPathFromState: addressOf,
      }}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <DialogsProvider>
        <RootStack signedIn={signedIn} />
        {ready ? <IncomingLinks /> : null}
        {ready ? overlays : null}
      </DialogsProvider>
    </NavigationContainer>
  );
}
