import { createContext, type ReactElement, type ReactNode, use, useState } from "react";
import { afterLayerCloses } from "../platform/Layer";
import type { Action } from "./Banner";
import { Button } from "./Button";
import type { IconName } from "./Icon";
import { Stack } from "./layout";
import { ListRow } from "./rows";
import { Sheet } from "./Sheet";
import { Text } from "./Text";
import { Toast } from "./Toast";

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

export function DialogsProvider({ children }: { children: ReactNode }): ReactElement {
  const [question, setQuestion] = useState<Question & { resolve: (answer: boolean) => void }>();
  const [menu, setMenu] = useState<{ title: string; actions: SheetAction[] }>();
  const [toast, setToast] = useState<{ message: string; count: number }>();
  const [dialogs] = useState<Dialogs>(() => ({
    confirm: (asked) => new Promise((resolve) => setQuestion({ ...asked, resolve })),
    choose: (title, actions) => setMenu({ title, actions: actions.filter((action) => action !== false) }),
    toast: (message) => setToast((shown) => ({ message, count: (shown?.count ?? 0) + 1 })),
  }));
  const answer = (value: boolean): void => {
    setQuestion(undefined);
    question?.resolve(value);
  };
  const run = (action: Action): void => {
    setMenu(undefined);
    afterLayerCloses(action.onPress);
  };
  return (
    <DialogsContext value={dialogs}>
      {children}
      {toast ? <Toast key={toast.count} message={toast.message} /> : null}
      {menu ? (
        <Sheet visible title={menu.title} onClose={() => setMenu(undefined)}>
          {menu.actions.map(({ label, ...action }, index) => (
            <ListRow key={index} lines={2} {...action} title={label} onPress={() => run({ label, ...action })} />
          ))}
        </Sheet>
      ) : null}
      {question ? (
        <Sheet key={question.message} visible layout="form" title={question.title} onClose={() => answer(false)}>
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
