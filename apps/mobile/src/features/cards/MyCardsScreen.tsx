import type { ReactElement } from "react";
import { Screen } from "../../ui";

export function MyCardsScreen(): ReactElement {
  return <Screen title="MyCards">{null}</Screen>;
}
