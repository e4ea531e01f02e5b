import { type BottomTabNavigationOptions, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CompaniesScreen } from "../features/companies/CompaniesScreen";
import { totalUnread, useCompanies } from "../session";
import { systemFont, useColors } from "../theme";
import { formatCount, Icon, type IconName } from "../ui";
import { lazy } from "./route";
import type { HomeParams } from "./routes";

const Tabs = createBottomTabNavigator<HomeParams>();

const Agenda = lazy<object>(async () => (await import("../features/meetings/AgendaScreen")).AgendaScreen);
const Settings = lazy<object>(async () => (await import("../features/settings/SettingsScreen")).SettingsScreen);
export const homeScreens = [Agenda, Settings];

const tab = (label: string, icon: IconName): BottomTabNavigationOptions => ({
  tabBarAccessibilityLabel: label,
  tabBarIcon: ({ focused }) => <Icon name={icon} size={22} color={focused ? "accentText" : "muted"} />,
});

export function HomeTabs(): ReactElement {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const unread = totalUnread(useCompanies().data ?? []);
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarActiveTintColor: colors.accentText,
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: { height: 56 + bottom },
        tabBarLabelStyle: { fontFamily: systemFont, fontSize: 12, fontWeight: "600" },
        tabBarBadgeStyle: { color: colors.onFill, fontSize: 11, fontWeight: "700" },
      }}
    >
      <Tabs.Screen
        name="Companies"
        component={CompaniesScreen}
        options={{
          ...tab(unread > 0 ? `Companies, ${unread} unread` : "Companies", "building"),
          tabBarBadge: unread > 0 ? formatCount(unread) : undefined,
        }}
      />
      <Tabs.Screen name="Agenda" component={Agenda} options={tab("Agenda", "calendar-days")} />
      <Tabs.Screen name="Settings" component={Settings} options={tab("Settings", "settings")} />
    </Tabs.Navigator>
  );
}
