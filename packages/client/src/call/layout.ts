import { chunk, maxBy, range } from "es-toolkit";

const GAP = 6;
const WIDE = 700;
/** Past these, filling a tile would cut too much from a camera's picture. */
const SHAPE = { narrowest: 4 / 3, widest: 16 / 9 };
/** Along their strip, thumbnails shrink to the shortest before anyone is put on another page. */
const THUMBNAIL = { shortest: { width: 76, height: 66 }, longest: 116, shape: 1.5 };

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

const share = (length: number, parts: number): number => (length - GAP * (parts - 1)) / parts;

/** Where everything on screen goes. A person who is not in the result costs no video. */
export function layOut(scene: Scene): Layout {
  const { area, focus } = scene;
  if (!focus) {
    const { shown, ...paging } = paginate(scene, scene.cardIds, area.width >= WIDE && area.height >= 400 ? 16 : 6);
    return { kind: "grid", tiles: grid(shown, area), ...paging };
  }
  const beside = area.width > area.height;
  const side = beside ? "height" : "width";
  const others = scene.cardIds.filter((id) => focus.kind !== "pinned" || id !== focus.cardId);
  const fitting = Math.max(1, Math.floor((area[side] + GAP) / (THUMBNAIL.shortest[side] + GAP)));
  const length = Math.min(share(area[side], Math.min(fitting, others.length) || 1), THUMBNAIL.longest);
  const thumbnail = { width: beside ? length * THUMBNAIL.shape : length, height: length };
  const step = length + GAP;
  const { shown, ...paging } = paginate(scene, others, fitting);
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

function tileSize(count: number, columns: number, area: Size): Size {
  const width = share(area.width, columns);
  const height = share(area.height, Math.ceil(count / columns));
  return { width: Math.min(width, height * SHAPE.widest), height: Math.min(height, width / SHAPE.narrowest) };
}

function columnsFor(count: number, area: Size): number {
  const surface = (columns: number): number => {
    const { width, height } = tileSize(count, columns, area);
    return Math.max(0, width) * height;
  };
  return maxBy(range(1, count + 1), surface) ?? 1;
}

/** The short row comes first. An upright phone is filled, which makes three one over two; elsewhere rows are centred. */
function grid(cardIds: string[], area: Size): Page["tiles"] {
  const count = cardIds.length;
  if (count === 0) return [];
  const upright = area.width < WIDE && area.width < area.height;
  const columns = upright ? (count > 2 ? 2 : 1) : columnsFor(count, area);
  const first = count % columns || columns;
  const rows = [cardIds.slice(0, first), ...chunk(cardIds.slice(first), columns)];
  return rows.flatMap((row, rowIndex) => {
    const { width, height } = upright
      ? { width: share(area.width, row.length), height: share(area.height, rows.length) }
      : tileSize(count, columns, area);
    const top = (area.height + GAP - rows.length * (height + GAP)) / 2 + rowIndex * (height + GAP);
    const left = (area.width + GAP - row.length * (width + GAP)) / 2;
    return row.map((cardId, index) => ({ cardId, frame: { left: left + index * (width + GAP), top, width, height } }));
  });
}
