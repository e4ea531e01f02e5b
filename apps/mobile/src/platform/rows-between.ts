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
