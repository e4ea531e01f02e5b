import { useFocusEffect } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";
import { View } from "react-native";
import type { RootParams } from "../../navigation/routes";
import { afterLayerCloses } from "../../platform/Layer";
import { size, themedStyles } from "../../theme";
import { useWide } from "../../ui";
import { EnterCodeSheet } from "../companies/EnterCodeSheet";
import { Drawer } from "./Drawer";
import { Switcher } from "./Switcher";
import { WorkspaceHeader } from "./WorkspaceHeader";
import { WorkspaceTabs } from "./WorkspaceTabs";

export function WorkspaceScreen({ companyId, tab }: RootParams["Workspace"]): ReactElement {
  const styles = useStyles();
  const wide = useWide();
  const [switching, setSwitching] = useState(false);
  const close = useCallback(() => setSwitching(false), []);
  useFocusEffect(useCallback(() => close, [close]));
  const [joining, setJoining] = useState(false);
  function enterCode(): void {
    close();
    afterLayerCloses(() => setJoining(true));
  }
  const switcher = <Switcher onClose={close} onEnterCode={enterCode} />;
  return (
    <View style={styles.screen}>
      {wide ? <View style={styles.panel}>{switcher}</View> : null}
      <View style={styles.main}>
        <WorkspaceHeader onSwitch={wide ? undefined : () => setSwitching(true)} />
        <WorkspaceTabs key={companyId} companyId={companyId} tab={tab} />
      </View>
      {switching && !wide ? <Drawer onClose={close}>{switcher}</Drawer> : null}
      <EnterCodeSheet visible={joining} onClose={() => setJoining(false)} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, flexDirection: "row", backgroundColor: colors.surface },
  panel: { width: size.panel, borderRightWidth: 1, borderRightColor: colors.border },
  main: { flex: 1 },
}));
