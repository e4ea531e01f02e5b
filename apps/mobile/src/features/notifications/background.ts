import { AppState } from "react-native";
import { cachedCompanies, reloadCompanies } from "../../session";
import type { Accounts } from "../../session/accounts";
import { companiesQuery } from "../../session/companies";
import { plural } from "../../ui";
import { notifierOf } from "./notifier";

/** Tells of what arrived while the app slept, from the counts on Companies. */
export async function refreshInBackground(accounts: Accounts): Promise<void> {
  await accounts.restore();
  const { session } = accounts.state.getState();
  if (!session || AppState.currentState === "active") return;
  const notifier = notifierOf(session);
  const before = new Map(cachedCompanies(session).map((company) => [company.id, company]));
  session.socket.wake();
  await reloadCompanies(session);

  for (const { id: companyId, unread, unreadTopics, liveMeetings } of await session.queryClient.fetchQuery(
    companiesQuery(session),
  )) {
    const old = before.get(companyId);
    if (!old) continue;
    const messages = unread - unreadTopics;
    const news = [
      {
        tab: "chats",
        risen: messages > old.unread - old.unreadTopics,
        title: "Chats",
        body: plural(messages, "unread message"),
      },
      {
        tab: "posts",
        risen: unreadTopics > old.unreadTopics,
        title: "Posts",
        body: `${plural(unreadTopics, "topic")} with news`,
      },
      { tab: "meetings", risen: liveMeetings > old.liveMeetings, title: "Meetings", body: "A meeting is live" },
    ] as const;
    for (const { tab, risen, title, body } of news) {
      if (risen) notifier.notify({ companyId, title, body, target: { name: "Workspace", params: { companyId, tab } } });
    }
  }
  await Promise.all([notifier.settled(), session.cache.save()]);
}
