import { createMaterialTopTabNavigator } from "@react-navigation/material-top-tabs";
import { type ReactElement, useState } from "react";
import * as z from "zod";
import { useAppNavigation } from "../../navigation";
import { lazy, type WorkspaceTab, workspaceTabs } from "../../navigation/route";
import { companyKey, useSession } from "../../session";
import { TabBar } from "./TabBar";

const Tabs = createMaterialTopTabNavigator();
const Tab = z.enum(workspaceTabs);
const lazyTab = lazy<{ companyId: string }>;

const tabs = {
  posts: { title: "Posts", Content: lazyTab(async () => (await import("../posts/PostsTab")).PostsTab) },
  chats: { title: "Chats", Content: lazyTab(async () => (await import("../chats/ChatsTab")).ChatsTab) },
  meetings: { title: "Meetings", Content: lazyTab(async () => (await import("../meetings/MeetingsTab")).MeetingsTab) },
  members: { title: "Members", Content: lazyTab(async () => (await import("../members/MembersTab")).MembersTab) },
};
export const workspaceScreens = Object.values(tabs).map(({ Content }) => Content);

/** Opens on the tab that was asked for, or else on the one last used in this company. */
export function WorkspaceTabs({ companyId, tab }: { companyId: string; tab?: WorkspaceTab }): ReactElement {
  const { queryClient } = useSession();
  const navigation = useAppNavigation();
  const lastTabKey = companyKey(companyId, "last-tab");
  const [first] = useState(() => Tab.safeParse(tab ?? queryClient.getQueryData(lastTabKey)).data ?? "posts");
  const remember = (name: WorkspaceTab): void => {
    queryClient.setQueryData(lastTabKey, name);
    if (name !== (tab ?? first)) navigation.setParams({ tab: name });
  };
  return (
    <Tabs.Navigator
      initialRouteName={first}
      backBehavior="none"
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ lazy: true, animationEnabled: false }}
    >
      {workspaceTabs.map((name) => {
        const { title, Content } = tabs[name];
        return (
          <Tabs.Screen key={name} name={name} options={{ title }} listeners={{ focus: () => remember(name) }}>
            {() => <Content companyId={companyId} />}
          </Tabs.Screen>
        );
      })}
    </Tabs.Navigator>
  );
}
