import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useCompany } from "../../session";
import { space } from "../../theme";
import {
  Avatar,
  Button,
  CheckboxRow,
  EmptyState,
  List,
  matches,
  plural,
  QueryView,
  SearchField,
  Sheet,
} from "../../ui";
import { useMembers } from "../members/queries";

interface Props {
  teamId: string;
  /** Null for the whole team. */
  value: string[] | null;
  onChange: (cardIds: string[], isWholeTeam?: boolean) => void;
}

export function InviteePicker({ teamId, value, onChange }: Props): ReactElement {
  const company = useCompany();
  const members = useMembers(company.id, teamId);
  const [isOpen, setOpen] = useState(false);
  const [typed, setTyped] = useState("");
  const others = members.data?.filter(({ id }) => id !== company.card.id) ?? [];
  const chosen = new Set(value ?? others.map(({ id }) => id));
  const toggle = (cardId: string, isIn: boolean): void =>
    onChange(isIn ? [...chosen, cardId] : [...chosen].filter((id) => id !== cardId));
  const summary = value ? plural(value.length, "person", "people") : "The whole team";

  return (
    <>
      <Button
        kind="secondary"
        icon="users"
        label={summary}
        accessibilityLabel={`Invitees: ${summary}`}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title="Invitees" layout="fill" onClose={() => setOpen(false)}>
        <View style={styles.inset}>
          <SearchField label="Search the team" value={typed} onChangeText={setTyped} />
        </View>
        <CheckboxRow
          title="The whole team"
          icon="users"
          value={others.every(({ id }) => chosen.has(id))}
          onChange={(all) => onChange(all ? others.map(({ id }) => id) : [], all)}
        />
        <QueryView query={members}>
          {() => (
            <List
              data={others.filter(({ displayName, title }) => matches(typed, displayName, title))}
              keyExtractor={({ id }) => id}
              ListEmptyComponent={
                <EmptyState
                  icon="users"
                  message={typed ? "Nobody in this team matches." : "Nobody else is in this team yet."}
                />
              }
              renderItem={({ item }) => (
                <CheckboxRow
                  title={item.displayName}
                  subtitle={item.title}
                  leading={<Avatar name={item.displayName} url={item.photoUrl} size={40} />}
                  value={chosen.has(item.id)}
                  onChange={(isIn) => toggle(item.id, isIn)}
                />
              )}
            />
          )}
        </QueryView>
        <View style={styles.inset}>
          <Button label="Done" onPress={() => setOpen(false)} />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.lg, paddingVertical: space.sm } });
