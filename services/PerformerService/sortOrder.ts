/** The gap between consecutive values lets a move change the moved row alone. */
export const SORT_ORDER_STEP = 1024;

/** Returns an integer strictly between the neighbors' values, or `null` when none is left. */
export function getSortOrderBetween(previous: number | undefined, next: number | undefined): number | null {
  if (next === undefined) {
    return (previous ?? 0) + SORT_ORDER_STEP;
  }
  if (previous === undefined) {
    return next - SORT_ORDER_STEP;
  }
  return next - previous > 1 ? Math.floor((previous + next) / 2) : null;
}
