export const CELL_GAP = 10;
const MIN_COLUMN_COUNT = 3;
const TARGET_CELL_WIDTH = 120;

export interface Point {
  x: number;
  y: number;
}

export interface GridLayout {
  columnCount: number;
  cellWidth: number;
  cellHeight: number;
}

export const createGridLayout = (width: number, cellAspectRatio: number): GridLayout => {
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / TARGET_CELL_WIDTH));
  const cellWidth = (width - CELL_GAP * (columnCount - 1)) / columnCount;
  return { columnCount, cellWidth, cellHeight: cellWidth / cellAspectRatio };
};

export const getCellOrigin = (layout: GridLayout, index: number): Point => ({
  x: (index % layout.columnCount) * (layout.cellWidth + CELL_GAP),
  y: Math.floor(index / layout.columnCount) * (layout.cellHeight + CELL_GAP),
});

/** Returns the index of the cell, among the first `cellCount`, that is nearest to `origin`. */
export const findNearestCell = (layout: GridLayout, origin: Point, cellCount: number): number => {
  'worklet';
  const column = Math.round(origin.x / (layout.cellWidth + CELL_GAP));
  const row = Math.max(0, Math.round(origin.y / (layout.cellHeight + CELL_GAP)));
  const index = row * layout.columnCount + Math.min(Math.max(column, 0), layout.columnCount - 1);
  return Math.min(index, cellCount - 1);
};
