import { GRID_GAP, layOutGrid } from './gridLayout';

const GRID_WIDTH = 240;

it.each([
  [1500, 1000, 160],
  [100, 10_000, 320],
  [10_000, 100, 120],
  [null, null, 160],
])('reserves a bounded height for one image of %s by %s', (width, height, expectedHeight) => {
  const [[tile]] = layOutGrid([{ width, height }], GRID_WIDTH);

  expect(tile).toMatchObject({ width: GRID_WIDTH, height: expectedHeight });
});

describe.each([2, 3, 4, 5, 6, 7, 8, 9, 10])('%i images', count => {
  const items = Array.from({ length: count }, (_, index) => ({ width: index + 1, height: 1 }));
  const rows = layOutGrid(items, GRID_WIDTH);

  it('keep their order', () => {
    expect(rows.flat().map(({ item }) => item)).toEqual(items);
  });

  it('fill every row', () => {
    const rowWidths = rows.map(row =>
      row.reduce((sum, { width }) => sum + GRID_GAP + width, -GRID_GAP)
    );

    expect(new Set(rowWidths)).toEqual(new Set([GRID_WIDTH]));
  });
});
