import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Flex';
import { Notice } from '@/components/common/Notice';
import { QuantityTile } from '@/components/common/QuantityTile';
import { strings } from '@/constants/i18n';
import { formatSigned } from '@/constants/i18n/format';
import { estimateCalories } from '@/domain/calories';
import { convertFromMetric, UNITS } from '@/domain/units';
import { selectUnitSystem } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

import type { DetailsProps } from './DeferredDetails';

/** What the chosen goal leads to, or why the target departs from it. */
export function CalorieOutlook({ values }: DetailsProps) {
  const estimate = estimateCalories(values);
  const massUnit = UNITS[useAppStore(selectUnitSystem)].mass;
  if (estimate === null) return null;

  const text = strings.calculators.calories;
  const { targetKcal, tdeeKcal, appliedGoal, deficitRestriction, isRaisedToFloor, weeklyChangeKg } =
    estimate;
  const isLossPrevented = appliedGoal === 'lose' && weeklyChangeKg === null;

  return (
    <>
      {deficitRestriction && (
        <Notice
          tone="accent"
          icon="heart-outline"
          message={text.restrictions[deficitRestriction]}
        />
      )}
      {isRaisedToFloor && (
        <Notice
          tone="caution"
          message={isLossPrevented ? text.floorWithoutDeficit(targetKcal) : text.floor(targetKcal)}
        />
      )}
      {weeklyChangeKg !== null && (
        <>
          <Row align="stretch">
            <QuantityTile
              label={weeklyChangeKg < 0 ? text.dailyDeficit : text.dailySurplus}
              value={formatSigned(targetKcal - tdeeKcal)}
              unit={text.unit}
            />
            <QuantityTile
              label={text.weeklyChange}
              value={formatSigned(convertFromMetric(weeklyChangeKg, massUnit), 2)}
              unit={massUnit}
            />
          </Row>
          <AppText variant="caption" color="textFaint">
            {text.weeklyChangeNote}
          </AppText>
        </>
      )}
    </>
  );
}
