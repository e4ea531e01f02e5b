import type { ReactElement } from "react";
import { Screen } from "../../ui";

export function ScheduleMeetingScreen(): ReactElement {
  return <Screen title="ScheduleMeeting">{null}</Screen>;
}
