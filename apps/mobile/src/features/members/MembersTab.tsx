import type { Member } from "@partners/contracts/cards";
import { type ReactElement, useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppNavigation } from "../../navigation";
import { dismissOnScroll } from "../../platform/keyboard";
import { useCompany, useTeamFilter } from "../../session";
import { space } from "../../theme";
import {
  Avatar,
  Capsule,
  EmptyState,
  isolate,
  joinFacts,
  List,
  ListRow,
  matches,
  QueryView,
  SearchField,
  SectionHeader,
  Text,
} from "../../ui";
import { StaffBadge } from "../cards/StaffBadge";
import { useMembers } from "./queries";
import { groupByTeam } from "./sections";

export function MembersTab({ companyId }: { companyId: string }): ReactElement {
  const members = useMembers(companyId);
  const [typed, setTyped] = useState("");
  const search = useDeferredValue(typed);
  return (
    <View style={styles.tab}>
      <View style={styles.search}>
        <SearchField label="Search members" value={typed} onChangeText={setTyped} />
      </View>
      <QueryView query={members}>
        {(all) => <MemberList members={all} search={search} onClear={() => setTyped("")} />}
      </QueryView>
    </View>
  );
}

interface ListProps {
  members: Member[];
  search: string;
  onClear: () => void;
}

function MemberList({ members, search, onClear }: ListProps): ReactElement {
  const { teams, card, name } = useCompany();
  const [teamId] = useTeamFilter();
  const { bottom } = useSafeAreaInsets();
  const found = search ? members.filter(({ displayName, title }) => matches(search, displayName, title)) : members;
  const items = groupByTeam(found, teamId ? teams.filter(({ id }) => id === teamId) : teams);
  if (items.length === 0) {
    return search ? (
      <EmptyState
        icon="search"
        message="Nobody in your teams matches."
        action={{ label: "Clear search", onPress: onClear }}
      />
    ) : (
      <EmptyState icon="users" message={`You will see people here once ${isolate(name)} adds you to a team.`} />
    );
  }
  return (
    <List
      // Results start at the top.
      key={`${teamId} ${search}`}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      keyboardDismissMode={dismissOnScroll}
      contentContainerStyle={{ paddingBottom: bottom }}
      renderItem={({ item }) =>
        item.kind === "team" ? (
          <SectionHeader title={joinFacts(isolate(item.name), item.count.toLocaleString())} />
        ) : (
          <MemberRow member={item.member} own={item.member.id === card.id} />
        )
      }
      ListFooterComponent={
        <Text variant="meta" color="muted" center style={styles.note}>
          You see only the people who share a team with you.
        </Text>
      }
    />
  );
}

function MemberRow({ member, own }: { member: Member; own: boolean }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={member.displayName}
      subtitle={member.title}
      tag={member.staff && <StaffBadge />}
      leading={<Avatar name={member.displayName} url={member.photoUrl} />}
      trailing={own && <Capsule label="You" />}
      onPress={() => navigation.navigate("Member", { companyId: member.companyId, cardId: member.id })}
    />
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  search: { paddingHorizontal: space.lg, paddingTop: space.md },
  note: { padding: space.xxl },
});
