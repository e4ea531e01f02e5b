import { messageOf } from "@partners/client/errors";
import { unwrap } from "@partners/client/http";
import { type Answer, Meeting } from "@partners/contracts/meetings";
import { setStringAsync } from "expo-clipboard";
import { deviceFiles } from "../../platform/files";
import { useSession } from "../../session";
import { useDialogs } from "../../ui";
import { folderOf } from "../attachments/folders";
import { storeMeeting } from "./queries";

interface MeetingActions {
  answer: (answer: Answer) => void;
  cancel: () => void;
  copyLink: () => void;
  addToCalendar: () => void;
}

export function useMeetingActions(meeting: Meeting): MeetingActions {
  const session = useSession();
  const { choose, toast } = useDialogs();
  const route = session.api.meetings[":id"];
  const param = { id: meeting.id };
  const attempt = (action: Promise<unknown>): void => void action.catch((error: unknown) => toast(messageOf(error)));
  const store = (saved: Meeting): void => storeMeeting(session, saved);
  const cancel = (scope: "one" | "rest"): void =>
    attempt(unwrap(route.$delete({ param, query: { scope } }), Meeting).then(store));

  async function offerCalendarFile(): Promise<void> {
    const request = route["calendar.ics"].$get({ param });
    await unwrap(request);
    const folder = folderOf(session, meeting.companyId, "downloads", meeting.id);
    await deviceFiles.offer(
      { fileName: "meeting.ics", mimeType: "text/calendar" },
      folder,
      await (await request).text(),
    );
  }

  return {
    answer: (answer) => attempt(unwrap(route.answer.$put({ param, json: { answer } }), Meeting).then(store)),
    cancel: () =>
      choose("Cancel for everyone?", [
        { label: "Cancel this meeting", icon: "x", danger: true, onPress: () => cancel("one") },
        meeting.seriesId !== null && {
          label: "Cancel this and all later ones",
          icon: "calendar-days",
          danger: true,
          onPress: () => cancel("rest"),
        },
        { label: "Keep it", icon: "check", onPress: () => {} },
      ]),
    copyLink: () => attempt(setStringAsync(meeting.link).then(() => toast("Link copied. It opens only for invitees."))),
    addToCalendar: () => attempt(offerCalendarFile()),
  };
}
