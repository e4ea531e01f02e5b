import type { ReactElement } from "react";
import { Screen } from "../../ui";

export function ConversationScreen(): ReactElement {
  return <Screen title="Conversation">{null}</Screen>;
}
