import { unwrap } from "@partners/client/http";
import { Account } from "@partners/contracts/accounts";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { accountKey, type Session, useSession, useSessionState } from "../../session";

const ACCOUNT = accountKey("sign-in", "addresses");

/** Has no data while the screen is shared: the sign-in address is for its owner's eyes only. */
export function useAccount(): UseQueryResult<Account | null> {
  const { api } = useSession();
  const sharing = useSessionState((state) => state.sharingWith !== null);
  return useQuery({
    queryKey: ACCOUNT,
    queryFn: () => unwrap(api.account.$get(), Account),
    select: (account) => (sharing ? null : account),
  });
}

export async function changeAccount({ queryClient }: Session, request: Parameters<typeof unwrap>[0]): Promise<void> {
  queryClient.setQueryData(ACCOUNT, await unwrap(request, Account));
}

export const sendVerification = (session: Session, email: string): Promise<void> =>
  changeAccount(session, session.api.account.addresses.$post({ json: { email } }));
