import { router } from 'expo-router';

import { Button } from '@/components/common/Button';
import { Column } from '@/components/common/Flex';
import { ResourceStatus } from '@/components/common/ResourceStatus';
import { SectionHeading } from '@/components/common/SectionHeading';
import { TabHeading } from '@/components/layout/TabHeading';
import { strings } from '@/constants/i18n';

import { useChartModule } from './useChartModule';

type JournalHeaderProps = { entryCount: number };

export function JournalHeader({ entryCount }: JournalHeaderProps) {
  const chartModule = useChartModule();
  const { title, compare } = strings.journal;
  const compareButton = (
    <Button
      label={compare.title}
      icon="git-compare-outline"
      variant="secondary"
      onPress={() => router.navigate('/journal/compare')}
    />
  );
  return (
    <Column gap="xs">
      <TabHeading title={title} action={compareButton} />
      <ResourceStatus resource={chartModule} />
      {chartModule.value && <chartModule.value.JournalChartCard />}
      {entryCount > 0 && <SectionHeading title={strings.journal.entryCount(entryCount)} />}
    </Column>
  );
}
