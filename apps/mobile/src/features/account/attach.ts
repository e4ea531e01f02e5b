import { accountKey, refetch, type Session } from "../../session";

export function attachAccount({ socket, queryClient }: Session): void {
  socket.on("account.changed", () => void refetch(queryClient, { queryKey: accountKey("sign-in") }));
}
