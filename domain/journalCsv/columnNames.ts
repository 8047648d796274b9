import type { Unit } from '../units';
import { splitWords } from './cellText';
import { hasRequiredRoles } from './columnRoles';
import { parseDateCell } from './dateCell';
import { COLUMN_ROLES, type ColumnRole, type ColumnRoles, type CsvColumn } from './types';
import { parseUnit } from './unitNames';

/** Lowercase and without spaces. A whole name must match, so "Optimal weight" has no role. */
const COLUMN_NAMES: Record<ColumnRole, readonly string[]> = {
  date: ['date', 'datetime', 'timestamp', 'recordedat'],
  time: ['time', 'timeday'],
  weightKg: ['weight', 'bodyweight', 'bodymass'],
  neckCm: ['neck'],
  chestCm: ['chest', 'bust'],
  armCm: ['arm', 'arms', 'upperarm', 'bicep', 'biceps'],
  waistCm: ['waist'],
  hipCm: ['hip', 'hips'],
  thighCm: ['thigh', 'thighs'],
  calfCm: ['calf', 'calves'],
  unit: ['unit', 'units', 'weightunit'],
  note: ['note', 'notes', 'comment', 'comments', 'log', 'remark', 'remarks', 'memo'],
};

const IGNORED_WORDS = ['in', 'of', 'and', '&', 'circumference', 'girth', 'measurement'];

export function parseColumnName(name: string): { role: ColumnRole | null; unit: Unit | null } {
  const words = splitWords(name);
  const unit = parseUnit(words[words.length - 1] ?? '');
  const compactName = (unit ? words.slice(0, -1) : words)
    .filter((word) => !IGNORED_WORDS.includes(word))
    .join('');
  const role = COLUMN_ROLES.find((candidate) => COLUMN_NAMES[candidate].includes(compactName));
  return { role: role ?? null, unit };
}

function findNamedRoles(columns: readonly CsvColumn[]): ColumnRoles {
  const roles = columns.map((column) => parseColumnName(column.name).role);
  if (roles.includes('date')) return roles;

  // Some files have one column, "Time", for both the date and the time.
  return roles.map((role, index) =>
    role === 'time' && parseDateCell(columns[index]?.sample ?? '') ? 'date' : role,
  );
}

/** Matches columns by name. If `isSettled` is false, the user must confirm or complete `roles`. */
export function matchColumns(columns: readonly CsvColumn[]): {
  roles: ColumnRoles;
  isSettled: boolean;
} {
  const namedRoles = findNamedRoles(columns);
  const isRepeated = (role: ColumnRole | null) =>
    role !== null && namedRoles.indexOf(role) !== namedRoles.lastIndexOf(role);
  const roles = namedRoles.map((role) => (isRepeated(role) ? null : role));

  const hasUnknownColumn = columns.some((column, index) => !roles[index] && column.sample !== '');
  const mayHaveUnknownWeight = !roles.includes('weightKg') && hasUnknownColumn;
  return {
    roles,
    isSettled: hasRequiredRoles(roles) && !namedRoles.some(isRepeated) && !mayHaveUnknownWeight,
  };
}
