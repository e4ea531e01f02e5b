import { Refusal } from "@partners/client/errors";
import { InvitationCode, normaliseCode } from "@partners/contracts/invitations";
import { useQuery } from "@tanstack/react-query";
import { clamp } from "es-toolkit/math";
import type { ReactElement } from "react";
import { useSession, useSessionState } from "../../session";
import { Banner, EmptyState, QueryView, Screen } from "../../ui";
import { EnterCode } from "./EnterCode";
import { InvitationActions } from "./InvitationActions";
import { InvitationDetail } from "./InvitationDetail";
import { invitationQuery } from "./queries";
import { UNKNOWN_CODE } from "./standing";

const HOUR_MS = 60 * 60 * 1000;

export function InvitationScreen({ code }: { code: string }): ReactElement {
  const session = useSession();
  const sharing = useSessionState((state) => state.sharingWith !== null);
  const wellFormed = InvitationCode.safeParse(code).success;
  const query = useQuery({
    ...invitationQuery(session, normaliseCode(code)),
    enabled: wellFormed,
    // No event tells of expiry, so it is read again when that is due.
    refetchInterval: ({ state: { data, error } }) =>
      !error && data?.status === "pending" && clamp(Date.parse(data.expiresAt) - session.socket.now(), 1000, HOUR_MS),
  });
  if (sharing) {
    return (
      <Screen title="Invitation">
        <EmptyState icon="eye-off" message="Invitations are hidden while you share your screen." />
      </Screen>
    );
  }
  if (!wellFormed || (query.error instanceof Refusal && query.error.status === 404)) {
    return (
      <Screen layout="form" title="Invitation">
        <Banner tone="warning" title="Invitation not found" message={UNKNOWN_CODE} />
        <EnterCode />
      </Screen>
    );
  }
  return (
    <Screen layout="form" title="Invitation" footer={query.data && <InvitationActions invitation={query.data} />}>
      <QueryView query={query}>{(invitation) => <InvitationDetail invitation={invitation} />}</QueryView>
    </Screen>
  );
}
