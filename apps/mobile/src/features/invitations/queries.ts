import { allPages, unwrap } from "@partners/client/http";
import { Invitation } from "@partners/contracts/invitations";
import { queryOptions, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { accountKey, refetch, type Session, useSession, useSessionState } from "../../session";

const ALL = accountKey("invitations");

const awaitsYou = ({ status, membership }: Invitation): boolean =>
  membership === "needs_card" || status === "pending" || status === "expired";

const listQuery = ({ api }: Session) =>
  queryOptions({
    queryKey: [...ALL, "waiting"],
    queryFn: () => allPages((query) => api.invitations.$get({ query }), Invitation),
  });

/** Redeeming spends nothing. It happens once, since doing it again would bring back one that was dismissed. */
export const invitationQuery = (session: Session, code: string) =>
  queryOptions({
    queryKey: [...ALL, "code", code],
    queryFn: async () => {
      const read = session.queryClient.getQueryData<Invitation>([...ALL, "code", code]);
      const { redeem, ":id": byId } = session.api.invitations;
      return unwrap(read ? byId.$get({ param: { id: read.id } }) : redeem.$post({ json: { code } }), Invitation);
    },
    initialData: () =>
      session.queryClient.getQueryData(listQuery(session).queryKey)?.find((each) => each.code === code),
    initialDataUpdatedAt: 0,
    staleTime: 2000,
    meta: { persist: false },
  });

/** Those that wait for an answer or for a card, or lapsed lately. None while the screen is shared. */
export function useInvitations(): UseQueryResult<Invitation[]> {
  const sharing = useSessionState((state) => state.sharingWith !== null);
  return useQuery({ ...listQuery(useSession()), select: (invitations) => (sharing ? [] : invitations) });
}

export const refreshInvitations = ({ queryClient }: Session): Promise<void> => refetch(queryClient, { queryKey: ALL });

/** Shows the server's answer at once, on the detail and in the list. */
export function storeInvitation(session: Session, invitation: Invitation): void {
  const { queryClient } = session;
  queryClient.setQueryData(invitationQuery(session, invitation.code).queryKey, invitation);
  queryClient.setQueryData(listQuery(session).queryKey, (list = []) =>
    [invitation, ...list.filter(({ id }) => id !== invitation.id)].filter(awaitsYou),
  );
}
