import { strings } from '@/constants/i18n';
import { formatGrouped, formatLongDate } from '@/constants/i18n/format';
import { BACKUP_SECTIONS, type BackupSection } from '@/domain/backup/backupFile';
import type { MergeCounts, MergeOutcome } from '@/domain/backup/mergeRecords';
import type { RestorePlan } from '@/domain/backup/restorePlan';
import { toIsoDate } from '@/domain/dates';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';
import type { IconName } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Notice } from '../common/Notice';

type RestoreSummaryProps = { createdAt: string; plan: RestorePlan };

const OUTCOMES: readonly MergeOutcome[] = ['added', 'completed', 'conflicting', 'unchanged'];

const SECTION_ICONS: Record<BackupSection, IconName> = {
  profile: 'person-outline',
  entries: 'book-outline',
  products: 'nutrition-outline',
  recipes: 'restaurant-outline',
  drafts: 'create-outline',
};

function describeCounts(counts: MergeCounts): string {
  return OUTCOMES.filter((outcome) => counts[outcome] > 0)
    .map((outcome) => `${formatGrouped(counts[outcome])} ${strings.data.outcomes[outcome]}`)
    .join(' · ');
}

export function RestoreSummary({ createdAt, plan }: RestoreSummaryProps) {
  const { heading, reassurance, sections, nothingNew } = strings.data.restore;
  const backupDate = formatLongDate(toIsoDate(new Date(createdAt)));

  return (
    <Card title={heading(backupDate)} subtitle={reassurance}>
      {BACKUP_SECTIONS.map((section) => {
        const { counts } = plan.sections[section];
        const description = describeCounts(counts);
        if (description === '') return null;
        return (
          <Row key={section}>
            <IconTile
              icon={SECTION_ICONS[section]}
              tone={counts.conflicting > 0 ? 'caution' : 'accent'}
            />
            <Column isFlexible>
              <AppText variant="label">{sections[section]}</AppText>
              <AppText variant="caption" color="textSoft">
                {description}
              </AppText>
            </Column>
          </Row>
        );
      })}
      {plan.writeCount === 0 && plan.conflictCount === 0 && (
        <Notice tone="good" message={nothingNew} />
      )}
    </Card>
  );
}
