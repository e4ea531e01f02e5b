import { createMaterialTopTabNavigator } from "@react-navigation/material-top-tabs";
import { type ReactElement, startTransition, useEffect, useState } from "react";
import * as z from "zod";
import { useAppNavigation } from "../../navigation";
import { lazy, type WorkspaceTab, workspaceTabs } from "../../navigation/route";
import { companyKey, useCompany, useSession } from "../../session";
import { TabBar } from "./TabBar";

const Tabs = createMaterialTopTabNavigator<Record<WorkspaceTab, undefined>>();
const Tab = z.enum(workspaceTabs);
const lazyTab = lazy<{ companyId: string }>;

const tabs = {
  posts: { title: "Posts", Content: lazyTab(async () => (await import("../posts/PostsTab")).PostsTab) },
  chats: { title: "Chats", Content: lazyTab(async () => (await import("../chats/ChatsTab")).ChatsTab) },
  meetings: { title: "Meetings", Content: lazyTab(async () => (await import("../meetings/MeetingsTab")).MeetingsTab) },
  members: { title: "Members", Content: lazyTab(async () => (await import("../members/MembersTab")).MembersTab) },
};
export const workspaceScreens = Object.values(tabs).map(({ Content }) => Content);

function TabScreen({ route }: { route: { name: WorkspaceTab } }): ReactElement {
  const { Content } = tabs[route.name];
  return <Content companyId={useCompany().id} />;
}

/** Opens on the tab that was asked for, or else on the one last used in this company. */
export function WorkspaceTabs({ companyId, tab }: { companyId: string; tab?: WorkspaceTab }): ReactElement {
  const { queryClient } = useSession();
  const navigation = useAppNavigation();
  const lastTabKey = companyKey(companyId, "last-tab");
  const [first] = useState(() => Tab.safeParse(tab ?? queryClient.getQueryData(lastTabKey)).data ?? "posts");
  const [open, setOpen] = useState(first);
  useEffect(() => {
    queryClient.setQueryData(companyKey(companyId, "last-tab"), open);
    if (open !== (tab ?? first)) navigation.setParams({ tab: open });
  }, [queryClient, navigation, companyId, open, tab, first]);
  return (
    <Tabs.Navigator
      initialRouteName={first}
      backBehavior="none"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ lazy: true, animationEnabled: false }}
      // The address and the stored choice can wait until the tab is drawn.
      screenListeners={({ route }) => ({ focus: () => startTransition(() => setOpen(route.name)) })}
    >
      {workspaceTabs.map((name) => (
        <Tabs.Screen key={name} name={name} component={TabScreen} options={{ title: tabs[name].title }} />
      ))}
    </Tabs.Navigator>
  );
}
