import { type ComponentType, type ReactElement, Suspense, use } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { EmptyState, Loading } from "../ui";

export const workspaceTabs = ["posts", "chats", "meetings", "members"] as const;
export type WorkspaceTab = (typeof workspaceTabs)[number];

export type Lazy<Props> = ComponentType<Props> & { preload: () => void };

/** One screen that fails to load or to render leaves the rest of the app, and a call, running. */
function Failed({ resetErrorBoundary }: FallbackProps): ReactElement {
  const action = { label: "Try again", onPress: () => resetErrorBoundary() };
  return <EmptyState icon="triangle-alert" message="This screen could not be shown." action={action} />;
}

/** Splits a screen off the web app's first load. Unlike `React.lazy`, it never suspends once preloaded. */
export function lazy<Props extends object>(load: () => Promise<ComponentType<Props>>): Lazy<Props> {
  const loaded: { Component?: ComponentType<Props>; promise?: Promise<void> } = {};
  const preload = (): Promise<void> =>
    (loaded.promise ??= load().then((Component) => {
      loaded.Component = Component;
    }));
  /** A failed preload is forgotten, so that opening the screen tries again. */
  const preloadQuietly = (): void => {
    preload().catch(() => delete loaded.promise);
  };
  function Loaded(props: Props): ReactElement | undefined {
    "use no memo";
    if (!loaded.Component) use(preload());
    return loaded.Component && <loaded.Component {...props} />;
  }
  const Screen = (props: Props): ReactElement => (
    <ErrorBoundary FallbackComponent={Failed} onReset={() => delete loaded.promise}>
      <Suspense fallback={<Loading />}>
        <Loaded {...props} />
      </Suspense>
    </ErrorBoundary>
  );
  return Object.assign(Screen, { preload: preloadQuietly });
}

export interface Route<Params> {
  /** Its address under /app/. Parameters that it does not name go into the query, and all are strings. */
  path: string;
  /** `member` needs a `companyId` parameter, and gives the screen `useCompany()`. */
  access: "member" | "account" | "anyone" | "signedOut";
  /** The tab that Back leads to when a link or a notification opened the screen. */
  under?: WorkspaceTab;
  /** Takes the route's parameters as its props. */
  screen: Lazy<Params extends object ? Params : object>;
}

export type Routes<ParamList> = { [Name in keyof ParamList]: Route<ParamList[Name]> };
