import { BandedScale } from '@/components/charts/BandedScale';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Flex';
import { Notice } from '@/components/common/Notice';
import { QuantityTile } from '@/components/common/QuantityTile';
import { strings } from '@/constants/i18n';
import { estimateBmi, getNormalWeightRange } from '@/domain/bmi';
import { UNITS } from '@/domain/units';
import { selectUnitSystem } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

import type { DetailsProps } from './DeferredDetails';

const SCALE_RANGE = { min: 12, max: 40 };

export function BmiDetails({ values }: DetailsProps) {
  const estimate = estimateBmi(values);
  const unit = UNITS[useAppStore(selectUnitSystem)].mass;
  const text = strings.calculators.bmi;
  if (estimate === null) return null;

  const { bmi, heightCm, bands, category } = estimate;
  if (bands === null || category === null) return <Notice message={text.sexRequired} />;

  const { min, max } = getNormalWeightRange(heightCm, bands, unit);
  return (
    <Card title={text.scaleTitle}>
      <BandedScale
        title={text.title}
        bands={bands}
        range={SCALE_RANGE}
        value={bmi}
        category={category}
      />
      <Row>
        <QuantityTile label={text.normalRange} value={`${min}–${max}`} unit={unit} />
      </Row>
      <AppText variant="caption" color="textSoft">
        {text.note}
      </AppText>
    </Card>
  );
}
