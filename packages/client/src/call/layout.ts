import { chunk } from "es-toolkit";

const GAP = 6;
const WIDE = 700;
const TILE_SHAPE = 4 / 3;
const THUMBNAIL = { below: { width: 104, height: 104 }, beside: { width: 176, height: 116 } };

export interface Size {
  width: number;
  height: number;
}

export interface Frame extends Size {
  left: number;
  top: number;
}

export type Focus = { kind: "board" } | { kind: "screen"; cardId: string } | { kind: "pinned"; cardId: string };

interface Page {
  tiles: { cardId: string; frame: Frame }[];
  page: number;
  pageCount: number;
}

export type Layout = ({ kind: "grid" } & Page) | ({ kind: "stage"; focus: Focus; frame: Frame } & Page);

interface Scene {
  area: Size;
  /** In order of arrival. */
  cardIds: string[];
  ownId: string;
  speakerId: string | null;
  focus: Focus | null;
  page: number;
}

/** Where everything on screen goes. A person who is not in the result costs no video. */
export function layOut(scene: Scene): Layout {
  const { area, focus } = scene;
  if (!focus) {
    const { shown, ...paging } = paginate(scene, scene.cardIds, area.width >= WIDE && area.height >= 400 ? 16 : 6);
    return { kind: "grid", tiles: grid(shown, area), ...paging };
  }
  const beside = area.width > area.height;
  const thumbnail = beside ? THUMBNAIL.beside : THUMBNAIL.below;
  const side = beside ? "height" : "width";
  const step = thumbnail[side] + GAP;
  const others = scene.cardIds.filter((id) => focus.kind !== "pinned" || id !== focus.cardId);
  const { shown, ...paging } = paginate(scene, others, Math.max(1, Math.floor((area[side] + GAP) / step)));
  const start = (area[side] + GAP - shown.length * step) / 2;
  const tiles = shown.map((cardId, index) => {
    const along = start + index * step;
    const corner = beside
      ? { left: area.width - thumbnail.width, top: along }
      : { left: along, top: area.height - thumbnail.height };
    return { cardId, frame: { ...corner, ...thumbnail } };
  });
  const across = beside ? "width" : "height";
  const frame = { left: 0, top: 0, ...area, [across]: area[across] - (tiles.length > 0 ? thumbnail[across] + GAP : 0) };
  return { kind: "stage", focus, frame, tiles, ...paging };
}

/** You close the first page, and whoever speaks is brought onto it. Nobody else moves far. */
function paginate(scene: Scene, cardIds: string[], perPage: number): Omit<Page, "tiles"> & { shown: string[] } {
  const { ownId, speakerId } = scene;
  const order = cardIds.filter((id) => id !== ownId);
  const ownPlace = Math.max(1, perPage - 1);
  const speaker = order.findIndex((id) => id === speakerId);
  if (speaker >= ownPlace) order.splice(ownPlace - 1, 0, ...order.splice(speaker, 1));
  if (cardIds.includes(ownId)) order.splice(ownPlace, 0, ownId);
  const pages = chunk(order, perPage);
  const page = Math.max(0, Math.min(scene.page, pages.length - 1));
  return { shown: pages[page] ?? [], page, pageCount: pages.length };
}

function columnsFor(count: number, area: Size): number {
  if (area.width < WIDE && area.width < area.height) return count > 2 ? 2 : 1;
  const tileWidth = (columns: number): number =>
    Math.min(area.width / columns, (area.height / Math.ceil(count / columns)) * TILE_SHAPE);
  let best = 1;
  for (let columns = 2; columns <= count; columns++) if (tileWidth(columns) > tileWidth(best)) best = columns;
  return best;
}

/** The short row comes first. On a phone it stretches, which makes three one over two; elsewhere it is centred. */
function grid(cardIds: string[], area: Size): Page["tiles"] {
  if (cardIds.length === 0) return [];
  const columns = columnsFor(cardIds.length, area);
  const first = cardIds.length % columns || columns;
  const rows = [cardIds.slice(0, first), ...chunk(cardIds.slice(first), columns)];
  const share = (length: number, parts: number): number => (length - GAP * (parts - 1)) / parts;
  const wide = area.width >= WIDE;
  const height = Math.min(share(area.height, rows.length), wide ? share(area.width, columns) / TILE_SHAPE : Infinity);
  const top = (area.height + GAP - rows.length * (height + GAP)) / 2;
  return rows.flatMap((row, rowIndex) => {
    const width = share(area.width, wide ? columns : row.length);
    const left = (area.width + GAP - row.length * (width + GAP)) / 2;
    return row.map((cardId, index) => ({
      cardId,
      frame: { left: left + index * (width + GAP), top: top + rowIndex * (height + GAP), width, height },
    }));
  });
}
