import { strings } from '@/constants/i18n';
import { formatList, formatShortDate } from '@/constants/i18n/format';
import type { Winner } from '@/domain/backup/mergeRecords';
import type { RestorePlan } from '@/domain/backup/restorePlan';

import { Card } from '../common/Card';
import { ChoiceCards } from '../common/ChoiceCards';

type RestoreConflictsProps = {
  plan: RestorePlan;
  winner: Winner;
  onChange: (winner: Winner) => void;
};

const WINNERS: readonly Winner[] = ['current', 'incoming'];
const MAX_NAME_COUNT = 6;

const { restore } = strings.data;

function describeConflicts({ sections, conflictCount }: RestorePlan): string {
  const { profile, entries, products, recipes, drafts } = sections;
  const names = [
    ...profile.conflicts.map(() => restore.sections.profile),
    ...[...recipes.conflicts, ...products.conflicts].map(({ name }) => name),
    ...drafts.conflicts.map(({ name }) => name || restore.untitledDraft),
    ...entries.conflicts.slice(0, MAX_NAME_COUNT).map(({ date }) => formatShortDate(date)),
  ].slice(0, MAX_NAME_COUNT);

  const remainingCount = conflictCount - names.length;
  return formatList(remainingCount > 0 ? [...names, restore.moreConflicts(remainingCount)] : names);
}

export function RestoreConflicts({ plan, winner, onChange }: RestoreConflictsProps) {
  return (
    <Card title={restore.conflictTitle(plan.conflictCount)} subtitle={describeConflicts(plan)}>
      <ChoiceCards
        label={restore.winnerLabel}
        options={WINNERS}
        optionLabels={restore.winners}
        value={winner}
        onChange={onChange}
      />
    </Card>
  );
}
