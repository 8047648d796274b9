import { JOURNAL_MEASUREMENT_KEYS } from '../measurements';
import type { ColumnRole, ColumnRoles } from './types';

/** An import needs a date column and at least one measurement column. */
export function hasRequiredRoles(roles: ColumnRoles): boolean {
  return roles.includes('date') && JOURNAL_MEASUREMENT_KEYS.some((key) => roles.includes(key));
}

/** Gives `role` to the column at `columnIndex` and removes it from any other column. */
export function assignRole(
  roles: ColumnRoles,
  columnIndex: number,
  role: ColumnRole | null,
): ColumnRoles {
  return roles.map((currentRole, index) => {
    if (index === columnIndex) return role;
    return currentRole === role ? null : currentRole;
  });
}
