import { useEffect } from "react";
import { useSession } from "../../session";
import { isolate, useDialogs } from "../../ui";

/** Says why a company has just vanished. */
export function RemovalNotice(): null {
  const { socket, state } = useSession();
  const { toast } = useDialogs();
  useEffect(
    () =>
      socket.on("company.left", ({ removed, companyName }) => {
        if (removed && !state.getState().sharingWith) toast(`${isolate(companyName)} ended your membership.`);
      }),
    [socket, state, toast],
  );
  return null;
}
