import type { ReactElement } from "react";
import { Screen } from "../../ui";

export function MemberScreen(): ReactElement {
  return <Screen title="Member">{null}</Screen>;
}
