import type { ReactElement } from "react";
import { Screen } from "../../ui";

export function VerifyAddressScreen(): ReactElement {
  return <Screen title="VerifyAddress">{null}</Screen>;
}
