import { MacroBreakdown } from '@/components/charts/MacroBreakdown';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { strings } from '@/constants/i18n';
import { estimateCalories } from '@/domain/calories';
import type { RecipeTotals } from '@/domain/recipeTotals';
import { roundTo } from '@/domain/rounding';
import { useLatestBodyValues } from '@/hooks/useLatestBodyValues';

type ServingCardProps = { perServing: RecipeTotals };

export function ServingCard({ perServing }: ServingCardProps) {
  const targetKcal = estimateCalories(useLatestBodyValues())?.targetKcal;
  const { title, targetShare } = strings.recipes.breakdown;
  return (
    <Card title={title}>
      <MacroBreakdown amounts={perServing} />
      {targetKcal !== undefined && (
        <Notice
          tone="accent"
          icon="flame-outline"
          message={targetShare(roundTo((perServing.kcal / targetKcal) * 100), targetKcal)}
        />
      )}
    </Card>
  );
}
