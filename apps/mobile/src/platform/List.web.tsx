// FlashList and TanStack Virtual render, measure and scroll several times before their first frame, and
// the browser lays the page out for each. Here rows stay in the page's flow, so one pass draws them: a reversed column
// opens at its end by itself, and the browser's scroll anchoring keeps the place when a height was guessed wrong.
import {
  type CSSProperties,
  memo,
  type ReactElement,
  type UIEvent,
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { useWindowDimensions, View } from "react-native";
import { RowHeights, rowsBetween } from "./list-geometry";
import { type ListProps, NEAR_END } from "./list-props";
import { useDrawn } from "./useDrawn";

const ROW_HEIGHT = 62;
/** The least that the window gives to a header and tabs, or to a header and a composer. */
const BARS = { fromStart: 100, fromEnd: 170 };
/** How far beyond the screen rows exist, and how far it scrolls before they are chosen again. */
const SPARE = 600;
const STEP = 150;
/** Once it is scrolled, the next page is asked for this many rows early. Its arrival then draws nothing. */
const AHEAD = 40;

const scrolling: CSSProperties = {
  display: "flex",
  flex: "1 1 0",
  overflow: "hidden auto",
  contain: "strict",
  willChange: "scroll-position",
};
const column: CSSProperties = { display: "flex", flexDirection: "column" };
/** A row that only moves is not painted again. The margin leaves room for a focus ring. */
const apart: CSSProperties = { ...column, contain: "content", overflowClipMargin: "4px" };
const Gap = ({ height }: { height: number }): ReactElement => <div style={{ height, overflowAnchor: "none" }} />;

interface CellProps<Item> extends Pick<ListProps<Item>, "renderItem"> {
  item: Item;
  index: number;
  heights: RowHeights<Item>;
}

function PlainCell<Item>({ item, index, renderItem, heights }: CellProps<Item>): ReactElement {
  const watch = useCallback((cell: HTMLDivElement) => heights.watch(cell, item), [heights, item]);
  return (
    <div ref={watch} style={apart}>
      {renderItem({ item, index })}
    </div>
  );
}
const Cell = memo(PlainCell) as typeof PlainCell;

export function List<Item>({ ref, data, keyExtractor, renderItem, fromEnd, ...props }: ListProps<Item>): ReactElement {
  "use no memo";
  const { rowHeight = ROW_HEIGHT } = props;
  const scroller = useRef<HTMLDivElement>(null);
  const header = useRef<HTMLDivElement>(null);
  const [heights] = useState(() => new RowHeights<Item>());
  const [offset, setOffset] = useState(0);
  const { height } = useWindowDimensions();
  const spare = useDrawn() ? SPARE : -BARS[fromEnd ? "fromEnd" : "fromStart"];

  // Places and offsets count from where the list opens.
  const indexAt = (place: number): number => (fromEnd ? data.length - 1 - place : place);
  const guess = typeof rowHeight === "number" ? () => rowHeight : rowHeight;
  const { places, skipped } = rowsBetween(offset - SPARE, offset + height + spare, data.length, (place) =>
    heights.of(data[indexAt(place)] as Item, () => guess(indexAt(place))),
  );
  const remaining = data.length - 1 - (places.at(-1) ?? -1);
  const gaps = [skipped, remaining * (typeof rowHeight === "number" ? rowHeight : ROW_HEIGHT)];
  const [above = 0, below = 0] = fromEnd ? gaps.reverse() : gaps;

  const reachFarEdge = useEffectEvent(() => (fromEnd?.onStartReached ?? props.onEndReached)?.());
  useEffect(() => {
    if (remaining <= (offset > 0 ? AHEAD : 0) && data.length > 0) reachFarEdge();
  }, [remaining, data.length, offset]);

  const scrollToEnd = (): void => scroller.current?.scrollTo({ top: fromEnd ? 0 : scroller.current.scrollHeight });
  useImperativeHandle(ref, () => ({ scrollToEnd }));

  // At its very end the browser follows new rows by itself.
  const justShortOfEnd = useRef(false);
  const lastKey = data.slice(-1).map(keyExtractor)[0];
  useLayoutEffect(() => {
    if (justShortOfEnd.current) scroller.current?.scrollTo({ top: 0 });
  }, [lastKey]);

  function onScroll({ currentTarget: { scrollTop, clientHeight } }: UIEvent): void {
    const distance = fromEnd ? -scrollTop : scrollTop - (header.current?.offsetHeight ?? 0);
    setOffset(Math.max(0, Math.floor(distance / STEP) * STEP));
    if (!fromEnd) return;
    const atEnd = distance <= clientHeight * NEAR_END;
    justShortOfEnd.current = atEnd && distance > 0;
    fromEnd.onAtEndChange(atEnd);
  }

  return (
    <div
      ref={scroller}
      style={{ ...scrolling, flexDirection: fromEnd ? "column-reverse" : "column" }}
      onScroll={onScroll}
    >
      <View style={props.contentContainerStyle}>
        <div ref={header} style={column}>
          {props.ListHeaderComponent}
        </div>
        <div>
          <Gap height={above} />
          {(fromEnd ? places.reverse() : places).map(indexAt).map((index) => {
            const item = data[index] as Item;
            return (
              <Cell key={keyExtractor(item)} item={item} index={index} renderItem={renderItem} heights={heights} />
            );
          })}
          <Gap height={below} />
        </div>
        {data.length === 0 ? props.ListEmptyComponent : null}
        {props.ListFooterComponent}
      </View>
    </div>
  );
}
