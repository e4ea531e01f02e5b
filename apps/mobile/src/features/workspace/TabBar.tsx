import type { MaterialTopTabBarProps } from "@react-navigation/material-top-tabs";
import { type ReactElement, use } from "react";
import { View } from "react-native";
import { useCompany } from "../../session";
import { size, space, themedStyles } from "../../theme";
import { Badge, HeaderStripContext, Icon, Text, Touchable, useWide } from "../../ui";
import { TeamFilter } from "./TeamFilter";

export function TabBar({ state, descriptors, navigation }: MaterialTopTabBarProps): ReactElement {
  const styles = useStyles();
  const wide = useWide();
  const { unread, unreadTopics, liveMeetings } = useCompany();
  const marks: Record<string, ReactElement | false> = {
    posts: <Badge count={unreadTopics} />,
    chats: <Badge count={unread - unreadTopics} />,
    meetings: liveMeetings > 0 && <Icon name="video" size={16} color="live" label="Live" />,
  };
  return (
    <>
      <View role="tablist" style={styles.bar}>
        {state.routes.map(({ key, name }, index) => (
          <Touchable
            key={key}
            role="tab"
            aria-selected={index === state.index}
            pressedColor="headerPressed"
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, wide && styles.wideTab, index === state.index && styles.selected]}
          >
            <Text
              variant="secondary"
              bold
              color={index === state.index ? "onHeader" : "onHeaderMuted"}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {descriptors[key]?.options.title}
            </Text>
            {marks[name]}
          </Touchable>
        ))}
      </View>
      {use(HeaderStripContext)}
      <TeamFilter />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { flexDirection: "row", backgroundColor: colors.header },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    borderBottomWidth: 3,
    borderBottomColor: "transparent",
  },
  wideTab: { flexGrow: 0, paddingHorizontal: space.xxl },
  selected: { borderBottomColor: colors.onHeaderAccent },
}));
