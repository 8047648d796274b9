import { BandedScale } from '@/components/charts/BandedScale';
import { createBmiScale } from '@/components/charts/bodyScales';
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

export function BmiDetails({ values }: DetailsProps) {
  const estimate = estimateBmi(values);
  const unit = UNITS[useAppStore(selectUnitSystem)].mass;
  const text = strings.calculators.bmi;
  if (estimate === null) return null;

  const { heightCm, bands } = estimate;
  const scale = createBmiScale(estimate);
  if (bands === null || scale === null) return <Notice message={text.sexRequired} />;

  const { min, max } = getNormalWeightRange(heightCm, bands, unit);
  return (
    <Card title={text.scaleTitle}>
      <BandedScale title={text.title} scale={scale} />
      <Row>
        <QuantityTile label={text.normalRange} value={`${min}–${max}`} unit={unit} />
      </Row>
      <AppText variant="caption" color="textSoft">
        {text.note}
      </AppText>
    </Card>
  );
}
