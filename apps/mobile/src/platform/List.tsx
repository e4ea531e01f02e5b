import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useImperativeHandle, useRef } from "react";
import type { NativeScrollEvent } from "react-native";
import { type ListProps, NEAR_END } from "./list-props";

// A row that moves to the top, such as a company with news, must be seen there.
const keepOffset = { disabled: true };
const keepPlace = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: NEAR_END,
  animateAutoScrollToBottom: false,
};

/** A list of any length, of which only the rows near the screen exist. */
export function List<Item>({ ref, fromEnd, ...props }: ListProps<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  const atEnd = useRef(true);
  const scrollToEnd = (): void => list.current?.scrollToEnd({ animated: false });
  useImperativeHandle(ref, () => ({ scrollToEnd }));

  function onScroll({ contentSize, contentOffset, layoutMeasurement: { height } }: NativeScrollEvent): void {
    atEnd.current = contentSize.height - contentOffset.y - height <= height * NEAR_END;
    fromEnd?.onAtEndChange(atEnd.current);
  }

  return (
    <FlashList
      {...props}
      ref={list}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={fromEnd ? keepPlace : keepOffset}
      onStartReachedThreshold={0.5}
      onStartReached={fromEnd?.onStartReached}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent)}
      // The keyboard, or a composer that grows, makes the list shorter.
      onLayout={() => fromEnd && atEnd.current && scrollToEnd()}
    />
  );
}
