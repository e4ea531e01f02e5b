import { allPages, unwrap } from "@partners/client/http";
import { pageOf } from "@partners/contracts/common";
import { isOver, startOf } from "@partners/contracts/meeting-rules";
import { Meeting } from "@partners/contracts/meetings";
import {
  type QueryKey,
  queryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { accountKey, companyKey, refetch, type Session, useCompanies, useSession } from "../../session";

const MeetingPage = pageOf(Meeting);

export const meetingKey = (companyId: string, meetingId: string): QueryKey =>
  companyKey(companyId, "meetings", "one", meetingId);
const pastKey = (companyId: string): QueryKey => companyKey(companyId, "meetings", "past");

/** Scheduled and live meetings of all companies, soonest first. Every list, clash and reminder comes from it. */
export const agendaQuery = ({ api }: Session) =>
  queryOptions({
    queryKey: accountKey("agenda"),
    queryFn: () => allPages((page) => api.meetings.$get({ query: { ...page, when: "upcoming" } }), Meeting),
  });

export const cachedAgenda = (session: Session): Meeting[] =>
  session.queryClient.getQueryData(agendaQuery(session).queryKey) ?? [];

/** Without the companies that are hidden while the screen is shared. */
export function useAgenda(): UseQueryResult<Meeting[]> {
  const shown = new Set(useCompanies().data?.map(({ id }) => id));
  return useQuery({
    ...agendaQuery(useSession()),
    select: (all) => all.filter(({ companyId }) => shown.has(companyId)),
  });
}

export function usePastMeetings(companyId: string): UseInfiniteQueryResult<Meeting[]> {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: pastKey(companyId),
    queryFn: ({ pageParam }) => {
      const query = { when: "past", cursor: pageParam || undefined } as const;
      return unwrap(api.companies[":id"].meetings.$get({ param: { id: companyId }, query }), MeetingPage);
    },
    initialPageParam: "",
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}

const newer = (known: Meeting | undefined, heard: Meeting): Meeting =>
  known && known.room.revision > heard.room.revision ? known : heard;

export function useMeeting(companyId: string, meetingId: string): UseQueryResult<Meeting> {
  const session = useSession();
  const queryKey = meetingKey(companyId, meetingId);
  return useQuery({
    queryKey,
    async queryFn() {
      const fetched = await unwrap(session.api.meetings[":id"].$get({ param: { id: meetingId } }), Meeting);
      return newer(session.queryClient.getQueryData<Meeting>(queryKey), fetched);
    },
    initialData: () => cachedAgenda(session).find(({ id }) => id === meetingId),
    initialDataUpdatedAt: 0,
  });
}

export function reviseAgenda(session: Session, revise: (agenda: Meeting[]) => Meeting[]): void {
  const { queryKey } = agendaQuery(session);
  session.queryClient.setQueryData(queryKey, (agenda) => agenda && revise(agenda));
  // An answer that is on its way may be older than this change.
  if (session.queryClient.isFetching({ queryKey }) > 0) void refetch(session.queryClient, { queryKey });
}

export const cachedMeeting = (session: Session, companyId: string, meetingId: string): Meeting | undefined =>
  session.queryClient.getQueryData<Meeting>(meetingKey(companyId, meetingId)) ??
  cachedAgenda(session).find(({ id }) => id === meetingId);

/** Puts a meeting, as an answer or an event gave it, wherever it is shown. */
export function storeMeeting(session: Session, heard: Meeting): void {
  const meeting = newer(cachedMeeting(session, heard.companyId, heard.id), heard);
  session.queryClient.setQueryData(meetingKey(meeting.companyId, meeting.id), meeting);
  reviseAgenda(session, (agenda) =>
    [...agenda.filter(({ id }) => id !== meeting.id), ...(isOver(meeting) ? [] : [meeting])].sort(
      (a, b) => startOf(a) - startOf(b),
    ),
  );
  if (isOver(meeting)) void refetch(session.queryClient, { queryKey: pastKey(meeting.companyId) });
}
