import type { Meeting } from "@partners/contracts/meetings";
import { useAppNavigation } from "../../navigation/hooks";
import { cachedCompany, useSession } from "../../session";
import { currentCallOf } from "./current";

/** Opens a meeting's lobby, or its room if this device is already inside or has just started it. */
export function useJoinMeeting(): (meeting: Meeting) => void {
  const session = useSession();
  const navigation = useAppNavigation();
  return ({ id, companyId, hostCardId, state, room }) => {
    const hosts = cachedCompany(session, companyId)?.card?.id === hostCardId;
    const justStarted = hosts && state === "live" && room.seats.length === 0;
    currentCallOf(session).setState({ startedId: justStarted ? id : null });
    navigation.navigate("Call", { companyId, meetingId: id }, { pop: true });
  };
}
