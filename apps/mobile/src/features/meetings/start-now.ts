import { messageOf } from "@partners/client/errors";
import { unwrap } from "@partners/client/http";
import { Meeting } from "@partners/contracts/meetings";
import { useMutation } from "@tanstack/react-query";
import { cachedCompany, refreshCompanies, useSession } from "../../session";
import { useDialogs } from "../../ui";
import { useJoinMeeting } from "../call/join";
import { storeMeeting } from "./queries";

interface StartNow {
  /** Without a team it asks for one, if there are several. Without invitees the whole team is invited. */
  start: (teamId?: string | null, inviteeCardIds?: string[]) => void;
  busy: boolean;
}

export function useStartNow(companyId: string): StartNow {
  const session = useSession();
  const join = useJoinMeeting();
  const { choose, toast } = useDialogs();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ id, inviteeCardIds }: { id: string; inviteeCardIds?: string[] }) =>
      unwrap(session.api.teams[":id"].meetings.$post({ param: { id }, json: { inviteeCardIds } }), Meeting),
    onSuccess(meeting) {
      storeMeeting(session, meeting);
      refreshCompanies(session);
      join(meeting);
    },
    onError: (error) => toast(messageOf(error)),
  });

  function start(teamId?: string | null, inviteeCardIds?: string[]): void {
    if (isPending) return;
    const teams = cachedCompany(session, companyId)?.teams ?? [];
    const id = teamId ?? (teams.length === 1 ? teams[0]?.id : undefined);
    if (id) return mutate({ id, inviteeCardIds });
    choose(
      "Start a meeting with",
      teams.map((team) => ({
        label: team.name,
        icon: "users",
        onPress: () => mutate({ id: team.id, inviteeCardIds }),
      })),
    );
  }
  return { start, busy: isPending };
}
