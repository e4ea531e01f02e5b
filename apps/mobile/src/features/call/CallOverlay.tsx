import { type ReactElement, lazy, Suspense } from "react";
import { useCurrentCall } from "./current";

const OngoingCall = lazy(async () => ({ default: (await import("./bundle")).OngoingCall }));

export function CallOverlay(): ReactElement {
  const call = useCurrentCall((current) => current.call);
  return <Suspense>{call ? <OngoingCall key={call.meetingId} call={call} /> : null}</Suspense>;
}
