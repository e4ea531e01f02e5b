import type { ReactElement } from "react";
import { Screen } from "../../ui";

export function ComposeTopicScreen(): ReactElement {
  return <Screen title="ComposeTopic">{null}</Screen>;
}
