import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { MeetingBanner } from "../features/meetings/MeetingBanner";
import { Navigation } from "../navigation/Navigation";
import { AppFrame } from "../platform/AppFrame";
import type { Accounts } from "../session/accounts";
import { ConnectionBanner } from "../session/ConnectionBanner";
import { AccountsContext, SessionContext } from "../session/hooks";
import { ThemeProvider } from "../theme";
import { HeaderStripContext } from "../ui";
import { CrashBoundary } from "./CrashBoundary";
import { Overlays } from "./features";

const underHeaders = (
  <>
    <ConnectionBanner />
    <MeetingBanner />
  </>
);

export function App({ accounts }: { accounts: Accounts }): ReactElement | null {
  const { loaded, server, session } = useStore(accounts.state);
  useEffect(() => void accounts.restore(), [accounts]);
  if (!loaded) return null;
  return (
    <AppFrame>
      <SafeAreaProvider>
        <ThemeProvider>
          <StatusBar style="light" />
          <CrashBoundary>
            <AccountsContext value={accounts}>
              {session ? (
                <SessionContext key={session.userId} value={session}>
                  <QueryClientProvider client={session.queryClient}>
                    <HeaderStripContext value={underHeaders}>
                      <Navigation signedIn overlays={<Overlays />} />
                    </HeaderStripContext>
                  </QueryClientProvider>
                </SessionContext>
              ) : (
                <Navigation key={server} signedIn={false} />
              )}
            </AccountsContext>
          </CrashBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </AppFrame>
  );
}
