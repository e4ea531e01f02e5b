import { type ReactElement, useState } from "react";
import { Animated, PanResponder, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { useAppNavigation } from "../../navigation";
import { useCompanies } from "../../session";
import { radius, space, themedStyles } from "../../theme";
import { Avatar, Icon, IconButton, plural, Text, Touchable } from "../../ui";
import { SensorButton } from "./Controls";
import { useMedia, useRoster } from "./hooks";
import type { MeetingCall } from "./meeting-call";
import { useMinutesLeft } from "./Notices";

const HEIGHT = 60;
/** Above the tab bar, the composer and the floating button. */
const RESTING_BOTTOM = 148;

function useDrag(): { offset: Animated.Value; handlers: object } {
  const [drag] = useState(() => {
    const offset = new Animated.Value(0);
    const { panHandlers } = PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_event, { dy }) => Math.abs(dy) > 8,
      onPanResponderMove: (_event, { dy }) => offset.setValue(dy),
      onPanResponderEnd: () => offset.extractOffset(),
    });
    return { offset, handlers: panHandlers };
  });
  return drag;
}

/** The minimised call. It can be dragged up and down, off whatever it covers. */
export function FloatingTile({ call }: { call: MeetingCall }): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { companyId, meetingId } = call;
  const company = useCompanies().data?.find(({ id }) => id === companyId);
  const { meeting, room } = useRoster(call);
  const minutesLeft = useMinutesLeft(meeting);
  const reconnecting = useMedia(call, ({ status }) => status === "reconnecting");
  const sharing = useStore(call.share.state, ({ phase }) => phase === "sharing");
  const cameraOn = useStore(call.local.state, ({ camera }) => camera.on);
  const { offset, handlers } = useDrag();
  const { top, bottom, right } = useSafeAreaInsets();
  const headroom = Math.max(0, useWindowDimensions().height - top - bottom - RESTING_BOTTOM - HEIGHT);
  const range = [-headroom, RESTING_BOTTOM];
  const translateY = offset.interpolate({ inputRange: range, outputRange: range, extrapolate: "clamp" });
  const status =
    (reconnecting && "Reconnecting…") ||
    (minutesLeft && `Ends in ${plural(minutesLeft, "minute")}`) ||
    (sharing && "Sharing your screen") ||
    `${room.seats.length} in the room${cameraOn ? " · camera on" : ""}`;
  return (
    <Animated.View
      {...handlers}
      role="region"
      aria-label="Ongoing meeting"
      style={[styles.tile, { bottom: bottom + RESTING_BOTTOM, right: right + space.md, transform: [{ translateY }] }]}
    >
      <Touchable
        style={styles.opener}
        onPress={() => navigation.navigate("Call", { companyId, meetingId }, { pop: true })}
      >
        <Avatar name={company?.name ?? ""} url={company?.logoUrl} size={36} />
        <View style={styles.texts}>
          <Text variant="secondary" bold numberOfLines={1}>
            {company?.name}
          </Text>
          <Text variant="meta" color={reconnecting || minutesLeft ? "warningText" : "successText"} numberOfLines={1}>
            {status}
          </Text>
        </View>
        <Icon name="maximize-2" size={16} label="Return to the meeting" />
      </Touchable>
      <SensorButton local={call.local} sensor="microphone" large={false} />
      <IconButton icon="phone-off" label="Leave" fill="danger" onPress={() => call.leave()} />
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    position: "absolute",
    maxWidth: 336,
    minHeight: HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingRight: space.sm,
    overflow: "hidden",
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.header,
    boxShadow: `0 6px 20px ${colors.scrim}`,
    userSelect: "none",
  },
  opener: {
    flexShrink: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: space.md,
  },
  texts: { flexShrink: 1 },
}));
