import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { Animated, Platform, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { pointerOnly } from "../platform/focus";
import { KeyboardAvoidingView } from "../platform/keyboard";
import { Layer } from "../platform/Layer";
import { radius, size, space, themedStyles } from "../theme";
import { IconButton } from "./IconButton";
import { Row, useWide } from "./layout";
import { Text } from "./Text";

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** `rows` scrolls full-width rows, `form` pads and spaces its content, `fill` is tall and left to a list. */
  layout?: "rows" | "form" | "fill";
  /** True while it holds typed text, which a stray tap beside it must not lose. */
  unsaved?: boolean;
  children: ReactNode;
}

/** Rises from the bottom of a phone, and sits in the middle of a wide screen. */
export function Sheet({ visible, ...props }: Props): ReactElement | null {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, layout = "rows", unsaved, children }: Omit<Props, "visible">): ReactElement {
  const styles = useStyles();
  const wide = useWide();
  const { bottom } = useSafeAreaInsets();
  const [rise] = useState(() => new Animated.Value(80));
  useEffect(() => {
    Animated.timing(rise, { toValue: 0, duration: 160, useNativeDriver: Platform.OS !== "web" }).start();
  }, [rise]);
  return (
    <Layer label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, wide && styles.centred]}>
        <Pressable aria-hidden {...pointerOnly} disabled={unsaved} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          style={[
            styles.sheet,
            wide && styles.rounded,
            layout === "fill" && styles.tall,
            { paddingBottom: bottom + space.sm, transform: [{ translateY: rise }] },
          ]}
        >
          {wide ? null : <View style={styles.handle} />}
          <Row style={styles.heading}>
            <Text role="heading" variant="header" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="x" label="Close" color="muted" onPress={onClose} />
          </Row>
          {layout === "fill" ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={layout === "form" && styles.form}>
              {children}
            </ScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: "flex-end", alignItems: "center", backgroundColor: colors.scrim },
  centred: { justifyContent: "center" },
  sheet: {
    width: "100%",
    maxWidth: size.column,
    maxHeight: "85%",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  rounded: { maxWidth: 460, borderRadius: radius.sheet, paddingTop: space.sm },
  tall: { height: "85%" },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: space.sm,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  heading: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.xs, alignItems: "flex-start" },
  title: { flex: 1, paddingVertical: 10 },
  form: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm, gap: space.lg },
}));
