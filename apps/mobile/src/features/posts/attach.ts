import type { Reply, Topic } from "@partners/contracts/posts";
import type { Target } from "../../navigation";
import { cachedCompany, refreshCompanies, type Session } from "../../session";
import { fetchCard } from "../cards/use-card";
import { notifierOf } from "../notifications/notifier";
import { patchTopic, raiseTopic, storeReply } from "./cache";

const placeOf = (companyId: string, topicId: string): Target => ({ name: "Topic", params: { companyId, topicId } });

export function attachPosts(session: Session): void {
  const { socket } = session;

  async function onActivity(topic: Topic, post: Topic | Reply): Promise<void> {
    const { companyId } = topic;
    const unread = post.authorCardId !== cachedCompany(session, companyId)?.card.id;
    raiseTopic(session, { ...topic, unread });
    refreshCompanies(session);
    if (!unread) return;
    const { displayName } = await fetchCard(session, companyId, post.authorCardId);
    const body = post === topic ? `${displayName} started a topic` : `${displayName}: ${post.body}`;
    notifierOf(session).notify({ companyId, title: topic.title, body, target: placeOf(companyId, topic.id) });
  }

  socket.on("topic.new", ({ topic }) => void onActivity(topic, topic));
  socket.on("reply.new", ({ topic, reply }) => {
    storeReply(session, reply);
    void onActivity(topic, reply);
  });
  socket.on("topic.changed", ({ topic }) => {
    patchTopic(session, topic.companyId, topic.id, topic.deleted ? { ...topic, unread: false } : topic);
    if (!topic.deleted) return;
    notifierOf(session).dismiss(placeOf(topic.companyId, topic.id));
    refreshCompanies(session);
  });
  socket.on("reply.changed", ({ topic, reply }) => {
    storeReply(session, reply);
    patchTopic(session, topic.companyId, topic.id, topic);
  });
  socket.on("topic.read", ({ companyId, topicId }) => {
    patchTopic(session, companyId, topicId, { unread: false });
    notifierOf(session).dismiss(placeOf(companyId, topicId));
    refreshCompanies(session);
  });
}
