import { messageOf } from "@partners/client/errors";
import { unwrap } from "@partners/client/http";
import { Reply, Topic } from "@partners/contracts/posts";
import { useQuery } from "@tanstack/react-query";
import { groupBy } from "es-toolkit/array";
import { setStringAsync } from "expo-clipboard";
import { type ReactElement, useRef, useState } from "react";
import { View } from "react-native";
import { useAppNavigation } from "../../navigation";
import { useCompany, useSession } from "../../session";
import { space, themedStyles } from "../../theme";
import {
  List,
  type ListHandle,
  plural,
  QueryView,
  Screen,
  SectionHeader,
  Text,
  useDialogs,
  WaitingScreen,
} from "../../ui";
import { patchTopic, storeReply } from "./cache";
import { EditReplySheet } from "./EditReplySheet";
import { PostRow } from "./PostRow";
import { repliesQuery, topicQuery } from "./queries";
import { type Answering, ReplyComposer } from "./ReplyComposer";
import { useMarkRead } from "./useMarkRead";

export function TopicScreen({ companyId, topicId }: { companyId: string; topicId: string }): ReactElement {
  const query = useQuery(topicQuery(useSession(), companyId, topicId));
  const { name, teams } = useCompany();
  const team = teams.find(({ id }) => id === query.data?.teamId);
  if (query.data && team) return <Discussion topic={query.data} teamName={team.name} />;
  return <WaitingScreen title="Topic" subtitle={name} query={query} missing="This topic is no longer available." />;
}

/** Each reply, followed by the answers to it. */
function inThreads(replies: readonly Reply[]): Reply[] {
  const answersTo = groupBy(replies, (reply) => reply.parentReplyId ?? "");
  return answersTo[""]?.flatMap((reply) => [reply, ...(answersTo[reply.id] ?? [])]) ?? [];
}

function Discussion({ topic, teamName }: { topic: Topic; teamName: string }): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const navigation = useAppNavigation();
  const { choose, confirm, toast } = useDialogs();
  const { id: companyId, name, card } = useCompany();
  const replies = useQuery(repliesQuery(session, companyId, topic.id));
  const list = useRef<ListHandle>(null);
  const [answering, setAnswering] = useState<Answering>();
  const [editing, setEditing] = useState<Reply>();
  useMarkRead(topic, replies.data !== undefined);

  async function remove(post: Topic | Reply): Promise<void> {
    const message = "Its text and files are removed for everyone. A note that it was deleted stays.";
    if (!(await confirm({ title: "Delete this?", message, confirmLabel: "Delete", danger: true }))) return;
    const param = { id: post.id };
    if ("topicId" in post) storeReply(session, await unwrap(session.api.replies[":id"].$delete({ param }), Reply));
    else patchTopic(session, companyId, post.id, await unwrap(session.api.topics[":id"].$delete({ param }), Topic));
  }

  function offerActions(post: Topic | Reply, authorName: string): void {
    const reply = "topicId" in post ? post : undefined;
    const own = post.authorCardId === card.id;
    const edit = (): void =>
      reply ? setEditing(reply) : navigation.navigate("ComposeTopic", { companyId, topicId: post.id });
    choose(reply ? "Reply" : "Topic", [
      Boolean(reply) &&
        !topic.deleted && {
          label: "Answer",
          icon: "reply",
          onPress: () => setAnswering({ replyId: post.id, authorName }),
        },
      {
        label: "Copy text",
        icon: "copy",
        onPress: () => setStringAsync(post.body || topic.title).then(() => toast("Copied")),
      },
      own && { label: "Edit", icon: "pencil", onPress: edit },
      own && {
        label: "Delete",
        icon: "trash",
        danger: true,
        onPress: () => remove(post).catch((error: unknown) => toast(messageOf(error))),
      },
    ]);
  }

  function onSent(reply: Reply): void {
    setAnswering(undefined);
    if (!reply.parentReplyId) requestAnimationFrame(() => list.current?.scrollToEnd());
  }

  const opening = (
    <>
      <View style={styles.opening}>
        {topic.deleted ? null : (
          <Text role="heading" aria-level={2} variant="title" style={styles.title}>
            {topic.title}
          </Text>
        )}
        <PostRow post={topic} onActions={(authorName) => offerActions(topic, authorName)} />
      </View>
      <SectionHeader title={plural(topic.replyCount, "reply", "replies")} />
    </>
  );
  const composer = (
    <ReplyComposer
      topic={topic}
      teamName={teamName}
      answering={answering}
      onStopAnswering={() => setAnswering(undefined)}
      onSent={onSent}
    />
  );
  return (
    <Screen title={teamName} subtitle={name} footer={topic.deleted ? undefined : composer}>
      <List
        ref={list}
        data={inThreads(replies.data ?? [])}
        keyExtractor={(reply) => reply.id}
        renderItem={({ item }) => (
          <PostRow
            post={item}
            nested={item.parentReplyId !== null}
            onActions={(authorName) => offerActions(item, authorName)}
          />
        )}
        ListHeaderComponent={opening}
        ListEmptyComponent={<QueryView query={replies}>{() => null}</QueryView>}
        contentContainerStyle={styles.list}
      />
      {editing ? <EditReplySheet reply={editing} onClose={() => setEditing(undefined)} /> : null}
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  list: { paddingBottom: space.lg },
  opening: { paddingVertical: space.sm, borderBottomWidth: 1, borderBottomColor: colors.border },
  title: { paddingHorizontal: space.lg, paddingVertical: space.sm },
}));
