export const GRID_GAP = 3;
const DEFAULT_ASPECT_RATIO = 3 / 2;
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;
/** Of a tile that fills a row of a grid. */
const WIDE_TILE_ASPECT_RATIO = 16 / 9;

export interface Dimensions {
  width: number | null;
  height: number | null;
}

export interface GridTile<Item> {
  item: Item;
  width: number;
  height: number;
}

/** Sizes every tile before any image loads, so that the message list does not shift. */
export function layOutGrid<Item extends Dimensions>(
  items: Item[],
  gridWidth: number
): GridTile<Item>[][] {
  const columnCount = items.length <= 4 ? 2 : 3;
  const rows: Item[][] = [];
  // Rows fill from the end, so the first items get the largest tiles.
  for (let endIndex = items.length; endIndex > 0; endIndex -= columnCount) {
    rows.unshift(items.slice(Math.max(0, endIndex - columnCount), endIndex));
  }
  return rows.map(row => {
    const width = (gridWidth - GRID_GAP * (row.length - 1)) / row.length;
    const rowAspectRatio = row.length === 1 ? WIDE_TILE_ASPECT_RATIO : 1;
    return row.map(item => {
      const aspectRatio = items.length === 1 ? getClampedAspectRatio(item) : rowAspectRatio;
      return { item, width, height: Math.round(width / aspectRatio) };
    });
  });
}

function getClampedAspectRatio({ width, height }: Dimensions): number {
  const aspectRatio = width && height ? width / height : DEFAULT_ASPECT_RATIO;
  return Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, aspectRatio));
}
