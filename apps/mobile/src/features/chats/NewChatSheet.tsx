import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useCompany } from "../../session";
import { space } from "../../theme";
import { Avatar, EmptyState, List, ListRow, matches, QueryView, SearchField, Sheet } from "../../ui";
import { useMembers } from "../members/queries";
import { useOpenDirectChat } from "./useOpenDirectChat";

function People({ onChoose }: { onChoose: (cardId: string) => void }): ReactElement {
  const { id, card } = useCompany();
  const members = useMembers(id);
  const [typed, setTyped] = useState("");
  const nobody = typed ? "Nobody in your teams matches that." : "Nobody else is in your teams yet.";
  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search people" value={typed} onChangeText={setTyped} />
      </View>
      <QueryView query={members}>
        {(all) => (
          <List
            data={all.filter((member) => member.id !== card.id && matches(typed, member.displayName, member.title))}
            keyExtractor={(member) => member.id}
            ListEmptyComponent={<EmptyState icon="users" message={nobody} />}
            renderItem={({ item }) => (
              <ListRow
                title={item.displayName}
                subtitle={item.title}
                leading={<Avatar name={item.displayName} url={item.photoUrl} />}
                onPress={() => onChoose(item.id)}
              />
            )}
          />
        )}
      </QueryView>
    </>
  );
}

export function NewChatSheet({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactElement {
  const openChat = useOpenDirectChat(useCompany().id);
  const choose = (cardId: string): void => {
    onClose();
    void openChat(cardId);
  };
  return (
    <Sheet visible={visible} title="New chat" layout="fill" onClose={onClose}>
      <People onChoose={choose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
