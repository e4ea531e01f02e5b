import { isOver } from "@partners/contracts/meeting-rules";
import type { Meeting } from "@partners/contracts/meetings";
import { groupBy } from "es-toolkit/array";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { space } from "../../theme";
import { formatDay, List, SectionHeader, Text } from "../../ui";
import { useCommitments } from "./hooks";
import { MeetingRow } from "./MeetingRow";
import { clashesOf, zoneNote } from "./wording";

interface Props {
  /** Soonest first, then past ones. */
  meetings: Meeting[];
  showCompany?: boolean;
  onEndReached?: () => void;
}

const LIVE = "Live now";

function sectionOf(meeting: Meeting): string {
  if (meeting.state === "live") return LIVE;
  return isOver(meeting) ? "Past and cancelled" : formatDay(meeting.startAt);
}

function withHeadings(meetings: Meeting[]): Array<Meeting | string> {
  const sections = { [LIVE]: [], ...groupBy(meetings, sectionOf) };
  return Object.entries<Meeting[]>(sections).flatMap(([heading, members]) =>
    members.length > 0 ? [heading, ...members] : [],
  );
}

export function MeetingList({ meetings, showCompany, onEndReached }: Props): ReactElement {
  const commitments = useCommitments();
  const clashes = (meeting: Meeting): boolean =>
    commitments.some(({ id }) => id === meeting.id) && clashesOf([meeting], commitments, meeting.id).length > 0;
  return (
    <List
      data={withHeadings(meetings)}
      keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) =>
        typeof item === "string" ? (
          <SectionHeader title={item} />
        ) : (
          <MeetingRow meeting={item} showCompany={showCompany} clashes={clashes(item)} />
        )
      }
      onEndReached={onEndReached}
      ListFooterComponent={
        <Text variant="meta" color="muted" center style={styles.note}>
          {zoneNote()}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({ note: { padding: space.lg, paddingBottom: 48 } });
