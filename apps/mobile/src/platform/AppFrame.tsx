import { hideAsync, preventAutoHideAsync } from "expo-splash-screen";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

void preventAutoHideAsync();

/** What the platform needs around the app. It is mounted once the stored account is open. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  useEffect(() => void hideAsync(), []);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}
