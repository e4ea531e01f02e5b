import type { ReactElement } from "react";
import { View } from "react-native";
import { deviceFiles } from "../../platform/files";
import { useSession } from "../../session";
import { space, themedStyles } from "../../theme";
import { Button, EmptyState, QueryView, Screen, useDialogs } from "../../ui";
import { folderOf } from "../attachments/folders";
import { Canvas } from "./Canvas";
import { svgOf } from "./drawing";
import { useStoredBoard } from "./queries";

/** The whiteboard as a meeting left it. */
export function BoardScreen({ companyId, meetingId }: { companyId: string; meetingId: string }): ReactElement {
  const styles = useStyles();
  const session = useSession();
  const { toast } = useDialogs();
  const query = useStoredBoard(companyId, meetingId);
  const { title, strokes = [] } = query.data ?? {};
  const save = (): Promise<void> =>
    deviceFiles
      .offer(
        { fileName: `${title} whiteboard.svg`, mimeType: "image/svg+xml" },
        folderOf(session, companyId, "downloads", meetingId),
        svgOf(strokes),
      )
      .catch(() => toast("The picture could not be saved."));
  return (
    <Screen
      title="Whiteboard"
      subtitle={title}
      footer={strokes.length > 0 && <Button icon="download" label="Export as a picture" onPress={save} />}
    >
      <QueryView query={query} missing="This meeting does not exist, or you are not invited.">
        {() =>
          strokes.length === 0 ? (
            <EmptyState icon="presentation" message="Nothing is drawn on this meeting's whiteboard." />
          ) : (
            <View style={styles.desk}>
              <Canvas stored={strokes} unsettled={[]} />
            </View>
          )
        }
      </QueryView>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({ desk: { flex: 1, padding: space.md, backgroundColor: colors.border } }));
