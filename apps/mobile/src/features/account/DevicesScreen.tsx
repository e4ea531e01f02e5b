import type { ReactElement } from "react";
import { Screen } from "../../ui";

export function DevicesScreen(): ReactElement {
  return <Screen title="Devices">{null}</Screen>;
}
