import type { ReactElement } from "react";
import { Screen } from "../../ui";

export function TopicScreen(): ReactElement {
  return <Screen title="Topic">{null}</Screen>;
}
