import type { ReactElement } from "react";
import { View } from "react-native";
import { themedStyles } from "../../theme";
import { Avatar, Icon } from "../../ui";
import type { ChatFace } from "./useChatFace";

export function ChatAvatar({ face, size }: { face: ChatFace; size: number }): ReactElement {
  const styles = useStyles();
  if (face.otherCardId) return <Avatar name={face.name} url={face.photoUrl} size={size} />;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.22 }]}>
      <Icon name="users" size={size / 2} color="accentText" />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { alignItems: "center", justifyContent: "center", backgroundColor: colors.selected },
}));
