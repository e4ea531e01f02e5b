import type { ReactElement } from "react";
import { View } from "react-native";
import { useAppNavigation } from "../../navigation";
import { totalUnread, useCompanies, useCompany } from "../../session";
import { radius, size, space, themedStyles } from "../../theme";
import { Avatar, HeaderBar, Icon, IconButton, Text, Touchable } from "../../ui";

/** Without `onSwitch` the switcher is already beside it. */
export function WorkspaceHeader({ onSwitch }: { onSwitch?: () => void }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { id, name, logoUrl, card } = useCompany();
  const elsewhere = totalUnread(useCompanies().data?.filter((company) => company.id !== id) ?? []);
  const title = (
    <>
      <Avatar name={name} url={logoUrl} size={30} />
      <Text
        role="heading"
        variant="header"
        color="onHeader"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.name}
      >
        {name}
      </Text>
    </>
  );
  return (
    <HeaderBar>
      <IconButton icon="arrow-left" label="Back" color="onHeader" onPress={() => navigation.popToTop()} />
      <View style={styles.middle}>
        {onSwitch ? (
          <Touchable
            aria-label={`Switch company. Now in ${name}${elsewhere > 0 ? `, ${elsewhere} unread elsewhere` : ""}`}
            pressedColor="headerPressed"
            onPress={onSwitch}
            style={styles.company}
          >
            {title}
            <Icon name="chevron-down" size={18} color="onHeaderMuted" />
            {elsewhere > 0 ? <View style={styles.dot} /> : null}
          </Touchable>
        ) : (
          <View style={styles.company}>{title}</View>
        )}
      </View>
      <Touchable
        aria-label={`Your card here: ${card.displayName}`}
        pressedColor="headerPressed"
        onPress={() => navigation.navigate("EditCard", { companyId: id })}
        style={styles.me}
      >
        <Avatar name={card.displayName} url={card.photoUrl} size={30} />
      </Touchable>
    </HeaderBar>
  );
}

const useStyles = themedStyles((colors) => ({
  middle: { flex: 1, flexDirection: "row" },
  company: {
    flexShrink: 1,
    minHeight: size.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.button,
  },
  name: { flexShrink: 1 },
  dot: {
    position: "absolute",
    top: 2,
    left: 26,
    width: 13,
    height: 13,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.header,
    backgroundColor: colors.danger,
  },
  me: {
    width: size.touch,
    height: size.touch,
    alignItems: "center",
    justifyContent: "center",
    marginRight: space.xs,
    borderRadius: radius.button,
  },
}));
