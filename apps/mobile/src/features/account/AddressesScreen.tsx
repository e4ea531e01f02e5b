import type { ReactElement } from "react";
import { Screen } from "../../ui";

export function AddressesScreen(): ReactElement {
  return <Screen title="Addresses">{null}</Screen>;
}
