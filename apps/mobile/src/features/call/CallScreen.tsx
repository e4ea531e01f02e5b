import type { UnseatReason } from "@partners/contracts/meeting-room";
import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import { useAppNavigation } from "../../navigation";
import { useCompanies } from "../../session";
import { ThemeProvider } from "../../theme";
import { Button, EmptyState, Screen, WaitingScreen } from "../../ui";
import { useMeeting } from "../meetings/queries";
import { useCurrentCall } from "./current";
import { Lobby } from "./Lobby";
import type { MeetingCall } from "./meeting-call";
import { Room } from "./Room";
import { endings } from "./wording";

interface Props {
  companyId: string;
  meetingId: string;
}

/** The lobby, then the room, then why the call ended. Leaving this screen only minimises a call. */
export function CallScreen({ companyId, meetingId }: Props): ReactElement {
  const current = useCurrentCall(({ call }) => call);
  const [entered, setEntered] = useState<MeetingCall>();
  if (current?.meetingId === meetingId && current !== entered) setEntered(current);
  return (
    <ThemeProvider dark>
      {entered?.meetingId === meetingId ? (
        <Stay call={entered} onReturn={() => setEntered(undefined)} />
      ) : current && current.meetingId !== meetingId ? (
        <Busy other={current} />
      ) : (
        <Approach key={meetingId} companyId={companyId} meetingId={meetingId} />
      )}
    </ThemeProvider>
  );
}

function Approach({ companyId, meetingId }: Props): ReactElement {
  const query = useMeeting(companyId, meetingId);
  if (query.data) return <Lobby meeting={query.data} />;
  return <WaitingScreen title="Meeting" query={query} missing="This meeting does not exist, or you are not invited." />;
}

function Busy({ other }: { other: MeetingCall }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen title="Meeting">
      <EmptyState
        icon="video"
        title="You are in another meeting"
        message="This device can be in one meeting at a time."
        action={{ label: "Leave it and join this one", onPress: () => other.leave() }}
      >
        <Button small kind="link" label="Stay where I am" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}

const mayReturn = new Set<UnseatReason>(["left", "moved", "timed_out"]);

function Stay({ call, onReturn }: { call: MeetingCall; onReturn: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const ended = useStore(call.state, (state) => state.ended);
  const company = useCompanies().data?.find(({ id }) => id === call.companyId);
  if (!ended) return <Room call={call} />;
  return (
    <Screen title={call.title} subtitle={company?.name}>
      <EmptyState
        icon="phone-off"
        message={endings[ended]}
        action={{ label: "Close", onPress: () => navigation.goBack() }}
      >
        {mayReturn.has(ended) ? <Button small kind="link" label="Join again here" onPress={onReturn} /> : null}
      </EmptyState>
    </Screen>
  );
}
