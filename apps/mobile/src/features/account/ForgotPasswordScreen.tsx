import type { ReactElement } from "react";
import { Screen } from "../../ui";

export function ForgotPasswordScreen(): ReactElement {
  return <Screen title="ForgotPassword">{null}</Screen>;
}
