import type { ReactElement } from "react";
import { Screen } from "../../ui";

export function InvitationScreen(): ReactElement {
  return <Screen title="Invitation">{null}</Screen>;
}
