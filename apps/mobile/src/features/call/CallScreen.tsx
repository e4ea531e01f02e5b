import type { ReactElement } from "react";
import { Screen } from "../../ui";

export function CallScreen(): ReactElement {
  return <Screen title="Call">{null}</Screen>;
}
