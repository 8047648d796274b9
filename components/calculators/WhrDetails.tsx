import { BandedScale } from '@/components/charts/BandedScale';
import { createWhrScale } from '@/components/charts/bodyScales';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { strings } from '@/constants/i18n';
import { formatFixed } from '@/constants/i18n/format';
import { estimateWhr, WHR_LIMITS } from '@/domain/waistHipRatio';

import type { DetailsProps } from './DeferredDetails';

export function WhrDetails({ values }: DetailsProps) {
  const estimate = estimateWhr(values);
  const { sex } = values;
  const scale = estimate && createWhrScale(estimate, sex);
  if (sex === null || scale === null || !estimate?.category) return null;

  const text = strings.calculators.whr;
  return (
    <Card title={text.scaleTitle} subtitle={text.limit(sex, formatFixed(WHR_LIMITS[sex], 2))}>
      <BandedScale title={text.shortTitle} scale={scale} />
      <AppText variant="caption" color="textSoft">
        {text.explanations[estimate.category]}
      </AppText>
    </Card>
  );
}
