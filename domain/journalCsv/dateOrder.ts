import type { DateCell } from './dateCell';
import type { DateOrder, ImportQuestion } from './types';

const DATE_ORDERS: readonly DateOrder[] = ['dayFirst', 'monthFirst', 'yearFirst'];

function hasSeveralMeanings(cell: DateCell, orders: readonly DateOrder[]): boolean {
  return new Set(orders.flatMap((order) => cell.candidates[order] ?? [])).size > 1;
}

/** Returns null if no order reads every cell, or if two such orders give different dates. */
export function detectDateOrder(cells: readonly DateCell[]): DateOrder | null {
  const orders = DATE_ORDERS.filter((order) => cells.every((cell) => cell.candidates[order]));
  const isAmbiguous = cells.some((cell) => hasSeveralMeanings(cell, orders));
  return isAmbiguous ? null : (orders[0] ?? null);
}

export function createDateOrderQuestion(cells: readonly DateCell[]): ImportQuestion {
  const affectedCells = cells.filter((cell) => new Set(Object.values(cell.candidates)).size > 1);
  const orders = DATE_ORDERS.filter((order) =>
    affectedCells.some((cell) => cell.candidates[order]),
  );
  const sampleCell =
    affectedCells.find((cell) => hasSeveralMeanings(cell, orders)) ?? affectedCells[0];
  return {
    kind: 'dateOrder',
    sample: sampleCell?.text ?? '',
    options: orders.map((order) => ({ order, sampleDate: sampleCell?.candidates[order] ?? null })),
  };
}
