import type { Reply, Topic } from "@partners/contracts/posts";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../theme";
import { Avatar, formatDayAndTime, IconButton, joinFacts, Row, Text } from "../../ui";
import { LinkedText } from "../../ui/LinkedText";
import { AttachmentList } from "../attachments/AttachmentList";
import { useCard } from "../cards/use-card";

interface Props {
  post: Topic | Reply;
  nested?: boolean;
  onActions: (authorName: string) => void;
}

/** A topic's opening text, or a reply, under its author's card. */
export function PostRow({ post, nested, onActions }: Props): ReactElement {
  const author = useCard(post.companyId, post.authorCardId);
  const kind = "topicId" in post ? "reply" : "topic";
  return (
    <Row gap="md" style={[styles.row, nested && styles.nested]}>
      <Avatar name={author.displayName} url={author.photoUrl} size={nested ? 28 : 36} />
      <View style={styles.content}>
        <View style={styles.heading}>
          <Text bold numberOfLines={1}>
            {author.displayName || " "}
          </Text>
          <Row wrap style={styles.facts}>
            {author.title ? (
              <Text variant="meta" color="muted" numberOfLines={1}>
                {author.title}
              </Text>
            ) : null}
            <Text variant="meta" color="muted" style={styles.time}>
              {joinFacts(formatDayAndTime(post.createdAt), post.editedAt && !post.deleted && "edited")}
            </Text>
          </Row>
        </View>
        {post.deleted ? (
          <Text color="muted" style={styles.deleted}>
            This {kind} was deleted
          </Text>
        ) : null}
        {post.body ? <LinkedText text={post.body} /> : null}
        <AttachmentList attachments={post.attachments} />
      </View>
      {post.deleted ? null : (
        <View style={styles.actions}>
          <IconButton
            icon="ellipsis"
            label={`Actions for the ${kind} by ${author.displayName}`}
            color="muted"
            onPress={() => onActions(author.displayName)}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", paddingHorizontal: space.lg, paddingVertical: space.sm },
  nested: { paddingLeft: space.lg + 36 + space.md },
  content: { flex: 1 },
  heading: { paddingRight: space.xxl + space.sm, paddingBottom: space.xs },
  facts: { rowGap: 0 },
  time: { flexShrink: 1 },
  deleted: { fontStyle: "italic" },
  actions: { position: "absolute", top: 0, right: space.xs },
});
