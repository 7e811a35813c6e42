import type { Position } from '@app-types/geometry';
import { computeSquaredDistance } from '@services/geometry/vectors';

interface PositionIndex<Item> {
  addItem(item: Item): void;
  /** The items within the index's tolerance of `position`, in the order in which they were added. */
  findItems(position: Position): Item[];
}

/** In tolerances. A large cell keeps most items in a single cell. */
const CELL_SIZE = 32;
const CELLS_PER_COLUMN = 32_749;

/** A spatial hash. An item is stored in every cell that lies within `toleranceMm` of it. */
export function indexPositions<Item extends Position>(
  items: readonly Item[],
  toleranceMm: number,
): PositionIndex<Item> {
  const cellSizeMm = CELL_SIZE * toleranceMm;
  const cells = new Map<number, Item[]>();

  function getCellKey(xMm: number, yMm: number): number {
    return Math.round(xMm / cellSizeMm) * CELLS_PER_COLUMN + Math.round(yMm / cellSizeMm);
  }

  function addToCell(key: number, item: Item): void {
    const cell = cells.get(key);
    if (!cell) cells.set(key, [item]);
    else if (cell[cell.length - 1] !== item) cell.push(item);
  }

  function addItem(item: Item): void {
    const { xMm, yMm } = item;
    addToCell(getCellKey(xMm - toleranceMm, yMm - toleranceMm), item);
    addToCell(getCellKey(xMm - toleranceMm, yMm + toleranceMm), item);
    addToCell(getCellKey(xMm + toleranceMm, yMm - toleranceMm), item);
    addToCell(getCellKey(xMm + toleranceMm, yMm + toleranceMm), item);
  }

  function findItems(position: Position): Item[] {
    const cell = cells.get(getCellKey(position.xMm, position.yMm));
    return cell?.filter((item) => computeSquaredDistance(item, position) <= toleranceMm ** 2) ?? [];
  }

  items.forEach(addItem);
  return { addItem, findItems };
}
