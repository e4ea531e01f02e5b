import type { ReactElement } from "react";
import { Sheet } from "../../ui";
import { EnterCode } from "../invitations/EnterCode";

export function EnterCodeSheet({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactElement {
  return (
    <Sheet layout="form" title="Join a company" visible={visible} onClose={onClose}>
      <EnterCode onOpened={onClose} />
    </Sheet>
  );
}
