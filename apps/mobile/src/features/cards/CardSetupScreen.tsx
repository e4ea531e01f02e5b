import type { ReactElement } from "react";
import { Screen } from "../../ui";

export function CardSetupScreen(): ReactElement {
  return <Screen title="CardSetup">{null}</Screen>;
}
