import { usePreventRemove, useNavigation } from "@react-navigation/native";
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { radius, size, space, themedStyles } from "../theme";
import type { Action } from "./Banner";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import { Stack } from "./layout";
import { ListRow } from "./rows";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

const TOAST_MS = 4000;

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

interface SheetAction extends Action {
  icon?: IconName;
  subtitle?: string;
  danger?: boolean;
}

export interface Dialogs {
  confirm: (question: Question) => Promise<boolean>;
  /** Offers actions in a sheet. False entries are left out. */
  choose: (title: string, actions: (SheetAction | false)[]) => void;
  toast: (message: string) => void;
}

const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = use(DialogsContext);
  if (!dialogs) throw new Error("useDialogs needs a DialogsProvider");
  return dialogs;
}

/** Asks before the screen closes while it holds text that is not saved. */
export function useDiscardGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  usePreventRemove(unsaved, ({ data }) => {
    const message = "What you typed has not been saved.";
    void confirm({
      title: "Discard your changes?",
      message,
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      danger: true,
    }).then((discard) => discard && navigation.dispatch(data.action));
  });
}

export function DialogsProvider({ children }: { children: ReactNode }): ReactElement {
  const [question, setQuestion] = useState<Question & { resolve: (answer: boolean) => void }>();
  const [menu, setMenu] = useState<{ title: string; actions: SheetAction[] }>();
  const [toast, setToast] = useState<{ message: string }>();
  const [dialogs] = useState<Dialogs>(() => ({
    confirm: (asked) => new Promise((resolve) => setQuestion({ ...asked, resolve })),
    choose: (title, actions) => setMenu({ title, actions: actions.filter((action) => action !== false) }),
    toast: (message) => setToast({ message }),
  }));
  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), TOAST_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  const answer = (value: boolean): void => {
    setQuestion(undefined);
    question?.resolve(value);
  };
  const run = (action: Action): void => {
    setMenu(undefined);
    // iOS cannot present a picker or another sheet in the frame that dismisses this one.
    setTimeout(action.onPress, 50);
  };
  return (
    <DialogsContext value={dialogs}>
      {children}
      {toast ? <Toast message={toast.message} /> : null}
      {menu ? (
        <Sheet visible title={menu.title} onClose={() => setMenu(undefined)}>
          {menu.actions.map(({ label, ...action }, index) => (
            <ListRow key={index} {...action} title={label} onPress={() => run({ label, ...action })} />
          ))}
        </Sheet>
      ) : null}
      {question ? (
        <Sheet visible layout="form" title={question.title} onClose={() => answer(false)}>
          <Text color="secondary">{question.message}</Text>
          <Stack gap="sm">
            <Button
              kind={question.danger ? "danger" : "primary"}
              label={question.confirmLabel}
              onPress={() => answer(true)}
            />
            <Button kind="secondary" label={question.cancelLabel ?? "Cancel"} onPress={() => answer(false)} />
          </Stack>
        </Sheet>
      ) : null}
    </DialogsContext>
  );
}

function Toast({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.toastLane, { bottom: bottom + 88 }]}>
      <Text role="status" variant="secondary" color="surface" style={styles.toast}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  toastLane: { position: "absolute", left: space.lg, right: space.lg, alignItems: "center", pointerEvents: "none" },
  toast: {
    maxWidth: size.column,
    overflow: "hidden",
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.text,
  },
}));
