interface Rows {
  /** Never empty while there are rows, even if the list has shrunk to less than `from`. */
  places: number[];
  /** The height of the rows before them. */
  skipped: number;
}

/** Which of `count` rows, laid end to end, lie between two offsets. */
export function rowsBetween(from: number, to: number, count: number, heightAt: (place: number) => number): Rows {
  const rows: Rows = { places: [], skipped: 0 };
  for (let place = 0, edge = 0; place < count && edge < to; place++) {
    edge += heightAt(place);
    if (edge > from || place === count - 1) rows.places.push(place);
    else rows.skipped = edge;
  }
  return rows;
}

/** The height that each item had when last shown in a browser. Objects are far quicker to look up than their keys. */
export class RowHeights<Item> {
  private readonly known = new Map<Item, number>();
  private readonly shown = new WeakMap<Element, Item>();
  private readonly observer = new ResizeObserver((cells) => {
    for (const { target, contentRect } of cells) this.known.set(this.shown.get(target) as Item, contentRect.height);
  });

  of(item: Item, guess: () => number): number {
    const known = this.known.get(item);
    if (known !== undefined) return known;
    const guessed = guess();
    this.known.set(item, guessed);
    return guessed;
  }

  /** Returns what stops it. */
  watch(cell: Element, item: Item): () => void {
    this.shown.set(cell, item);
    this.observer.observe(cell);
    return () => this.observer.unobserve(cell);
  }
}
