import { type BottomTabNavigationOptions, createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CompaniesScreen } from "../features/companies/CompaniesScreen";
import { totalUnread, useCompanies } from "../session";
import { systemFont, useColors } from "../theme";
import { Badge, Icon, type IconName } from "../ui";
import { lazy } from "./route";
import type { HomeParams } from "./routes";

const Tabs = createBottomTabNavigator<HomeParams>();

const Agenda = lazy<object>(async () => (await import("../features/meetings/AgendaScreen")).AgendaScreen);
const Settings = lazy<object>(async () => (await import("../features/settings/SettingsScreen")).SettingsScreen);
export const homeScreens = [Agenda, Settings];

/** The navigator's own badge would put its number before the tab's name, where voice control reads it. */
const tab = (label: string, icon: IconName, unread = 0): BottomTabNavigationOptions => ({
  tabBarAccessibilityLabel: unread > 0 ? `${label}, ${unread} unread` : label,
  tabBarIcon: ({ focused }) => (
    <View aria-hidden>
      <Icon name={icon} size={22} color={focused ? "accentText" : "muted"} />
      <View style={styles.badge}>
        <Badge drawn count={unread} />
      </View>
    </View>
  ),
});

const styles = StyleSheet.create({
  badge: { position: "absolute", top: -6, left: 14, width: 48, alignItems: "flex-start" },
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
      }}
    >
      <Tabs.Screen name="Companies" component={CompaniesScreen} options={tab("Companies", "building", unread)} />
      <Tabs.Screen name="Agenda" component={Agenda} options={tab("Agenda", "calendar-days")} />
      <Tabs.Screen name="Settings" component={Settings} options={tab("Settings", "settings")} />
    </Tabs.Navigator>
  );
}
