import type { Topic } from "@partners/contracts/posts";
import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useAppNavigation } from "../../navigation";
import { useCompany, useSession, useTeamFilter } from "../../session";
import { space, themedStyles } from "../../theme";
import {
  Avatar,
  Capsule,
  EmptyState,
  FLOATING_CLEARANCE,
  FloatingButton,
  formatRecent,
  Icon,
  joinFacts,
  List,
  ListRow,
  plural,
  QueryView,
  Row,
  Text,
} from "../../ui";
import { useCard } from "../cards/use-card";
import { topicsQuery } from "./queries";

export function PostsTab({ companyId }: { companyId: string }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { teams } = useCompany();
  const [teamId] = useTeamFilter();
  const query = useInfiniteQuery(topicsQuery(useSession(), companyId, teamId ?? null));
  const compose = { label: "New topic", onPress: () => navigation.navigate("ComposeTopic", { companyId }) };
  const teamOf = (topic: Topic): string | undefined =>
    teams.length > 1 ? teams.find(({ id }) => id === topic.teamId)?.name : undefined;
  if (teams.length === 0) return <EmptyState icon="users" message="Topics appear here once you are in a team." />;
  return (
    <QueryView query={query}>
      {({ pages }) =>
        pages[0]?.items.length ? (
          <View style={styles.fill}>
            <List
              data={pages.flatMap((page) => page.items)}
              keyExtractor={(topic) => topic.id}
              renderItem={({ item }) => <TopicRow topic={item} team={teamOf(item)} />}
              onEndReached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
              contentContainerStyle={styles.list}
            />
            <FloatingButton icon="plus" {...compose} />
          </View>
        ) : (
          <EmptyState icon="newspaper" message="No topics yet. Raise the first one for your team." action={compose} />
        )
      }
    </QueryView>
  );
}

function TopicRow({ topic, team }: { topic: Topic; team?: string }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const author = useCard(topic.companyId, topic.authorCardId);
  return (
    <ListRow
      title={topic.deleted ? "This topic was deleted" : topic.title}
      lines={2}
      unread={topic.unread}
      leading={<Avatar name={author.displayName} url={author.photoUrl} size={40} />}
      subtitle={
        <>
          <Text variant="secondary" color="muted" numberOfLines={1}>
            {joinFacts(author.displayName, author.title)}
          </Text>
          <Row wrap style={styles.facts}>
            {team ? <Capsule label={team} /> : null}
            <Text variant="meta" color="muted">
              {plural(topic.replyCount, "reply", "replies")} · {formatRecent(topic.lastActivityAt)}
            </Text>
            {topic.attachments.length > 0 ? <Icon name="paperclip" size={13} label="Has files" /> : null}
          </Row>
        </>
      }
      compact
      trailing={topic.unread ? <View role="img" aria-label="Unread" style={styles.dot} /> : null}
      onPress={() => navigation.navigate("Topic", { companyId: topic.companyId, topicId: topic.id })}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  list: { paddingTop: space.xs, paddingBottom: FLOATING_CLEARANCE },
  facts: { marginTop: 2, rowGap: 2 },
  dot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.accentText },
}));
