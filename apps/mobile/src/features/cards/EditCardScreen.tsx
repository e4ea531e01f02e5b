import type { ReactElement } from "react";
import { Screen } from "../../ui";

export function EditCardScreen(): ReactElement {
  return <Screen title="EditCard">{null}</Screen>;
}
