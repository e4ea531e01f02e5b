import { NavigationContext } from "@react-navigation/native";
import { createContext, type ReactElement, type ReactNode, use } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space, themedStyles } from "../theme";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

/** What every header shows beneath itself: the state of the connection, and a live meeting. */
export const HeaderStripContext = createContext<ReactNode>(null);

export function HeaderBar({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.ground, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.bar}>{children}</View>
    </View>
  );
}

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** `false` on a tab's own screen. A function replaces going back. */
  back?: boolean | (() => void);
  /** Sits before the title, such as an avatar. */
  leading?: ReactNode;
  /** Icon buttons with `color="onHeader"`. */
  actions?: ReactNode;
}

export function Header({ title, subtitle, back = true, leading, actions }: HeaderProps): ReactElement {
  const styles = useStyles();
  const navigation = use(NavigationContext);
  const goBack = typeof back === "function" ? back : () => navigation?.goBack();
  return (
    <>
      <HeaderBar>
        {back ? (
          <IconButton icon="arrow-left" label="Back" color="onHeader" onPress={goBack} />
        ) : (
          <View style={styles.inset} />
        )}
        {leading}
        <View style={styles.titles}>
          <Text role="heading" variant="header" color="onHeader" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="meta" color="onHeaderMuted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions ?? <View style={styles.inset} />}
      </HeaderBar>
      {use(HeaderStripContext)}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: { backgroundColor: colors.header },
  bar: { minHeight: 56, flexDirection: "row", alignItems: "center", gap: space.xs, paddingHorizontal: space.xs },
  inset: { width: space.xs },
  titles: { flex: 1, paddingHorizontal: space.xs, paddingVertical: space.xs },
}));
