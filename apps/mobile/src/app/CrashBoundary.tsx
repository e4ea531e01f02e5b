import { reloadAppAsync } from "expo";
import type { ReactElement, ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { EmptyState, Screen } from "../ui";

const crashed = (
  <Screen title="Partners" back={false}>
    <EmptyState
      icon="triangle-alert"
      message="This screen could not be shown. Your drafts and unsent messages are kept."
      action={{ label: "Reload", onPress: () => reloadAppAsync() }}
    />
  </Screen>
);

export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary fallback={crashed}>{children}</ErrorBoundary>;
}
