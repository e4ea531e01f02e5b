import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ComponentType, createElement, type ReactElement, useEffect } from "react";
import * as z from "zod";
import { CompanyGate } from "../features/companies/CompanyGate";
import { SignInScreen } from "../features/sign-in/SignInScreen";
import { WorkspaceScreen } from "../features/workspace/WorkspaceScreen";
import { workspaceScreens } from "../features/workspace/WorkspaceTabs";
import { orientationOf } from "../platform/orientation";
import { homeScreens, HomeTabs } from "./HomeTabs";
import { isOpenTo } from "./links";
import { featureRoutes } from "./routes";

const PRELOAD_AFTER_MS = 500;

const Stack = createNativeStackNavigator();
const InCompany = z.object({ companyId: z.string() });

const screens = [
  ...Object.entries(featureRoutes).map(([name, route]) => ({ name, ...route })),
  { name: "Workspace", access: "member", screen: WorkspaceScreen },
].map(({ name, access, screen }) => ({
  name,
  RouteScreen: ({ route: { params } }: { route: { params?: object } }): ReactElement => {
    // `Routes` has checked each screen against its own parameters.
    const content = createElement(screen as ComponentType<object>, params);
    return access === "member" ? <CompanyGate {...InCompany.parse(params)}>{content}</CompanyGate> : content;
  },
}));

/** Fetches the other screens after the first is up, so that they open at once, and offline. */
function preloadScreens(): void {
  const others = [...workspaceScreens, ...homeScreens, ...Object.values(featureRoutes).map(({ screen }) => screen)];
  for (const screen of others) screen.preload();
}

export function RootStack({ signedIn }: { signedIn: boolean }): ReactElement {
  useEffect(() => {
    const timer = signedIn ? setTimeout(preloadScreens, PRELOAD_AFTER_MS) : undefined;
    return () => clearTimeout(timer);
  }, [signedIn]);
  return (
    <Stack.Navigator screenOptions={({ route }) => ({ headerShown: false, orientation: orientationOf(route.name) })}>
      {signedIn ? (
        <Stack.Screen name="Home" component={HomeTabs} />
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
      {screens
        .filter(({ name }) => isOpenTo(name, signedIn))
        .map(({ name, RouteScreen }) => (
          <Stack.Screen key={name} name={name} component={RouteScreen} />
        ))}
    </Stack.Navigator>
  );
}
