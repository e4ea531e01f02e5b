import type { ReactElement, Ref } from "react";
import type { ScrollViewProps } from "react-native";

/** Of a list's height. Within it, a list that opens at its end counts as being there. */
export const NEAR_END = 0.25;

export interface ListHandle {
  scrollToEnd: () => void;
}

export interface ListProps<Item> extends Pick<
  ScrollViewProps,
  "contentContainerStyle" | "keyboardDismissMode" | "automaticallyAdjustKeyboardInsets"
> {
  ref?: Ref<ListHandle>;
  data: readonly Item[];
  keyExtractor: (item: Item) => string;
  renderItem: (row: { item: Item; index: number }) => ReactElement;
  /** Rows of one type are reused for each other on a phone. */
  getItemType?: (item: Item) => string;
  /** A row's usual height, from which a browser guesses how many fill its first frame. */
  rowHeight?: number | ((index: number) => number);
  ListHeaderComponent?: ReactElement | null;
  ListFooterComponent?: ReactElement | null;
  ListEmptyComponent?: ReactElement;
  onEndReached?: () => void;
  /** Makes it open at its end, follow new rows while it is there, and keep its place as earlier rows arrive. */
  fromEnd?: { onStartReached: () => void; onAtEndChange: (atEnd: boolean) => void };
}
