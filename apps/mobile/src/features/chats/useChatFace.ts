import type { Channel } from "@partners/contracts/chats";
import { useCompany } from "../../session";
import { useCard } from "../cards/use-card";

export interface ChatFace {
  name: string;
  photoUrl: string | null;
  /** The other card of a direct chat. */
  otherCardId: string | undefined;
  title: string | null;
}

/** A chat goes by its team's name, or by the other person's card. */
export function useChatFace({ companyId, teamId, memberIds }: Channel): ChatFace {
  const { card, teams } = useCompany();
  const otherCardId = teamId ? undefined : memberIds.find((id) => id !== card.id);
  const { displayName, photoUrl, title } = useCard(companyId, otherCardId ?? card.id);
  if (otherCardId) return { name: displayName, photoUrl, otherCardId, title };
  return { name: teams.find((team) => team.id === teamId)?.name ?? "Team", photoUrl: null, otherCardId, title: null };
}
