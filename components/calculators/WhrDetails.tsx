import { BandedScale } from '@/components/charts/BandedScale';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { strings } from '@/constants/i18n';
import { formatFixed } from '@/constants/i18n/format';
import { estimateWhr, getWhrBands, WHR_LIMITS } from '@/domain/waistHipRatio';

import type { DetailsProps } from './DeferredDetails';

const SCALE_RANGE = { min: 0.6, max: 1.15 };

export function WhrDetails({ values }: DetailsProps) {
  const estimate = estimateWhr(values);
  const { sex } = values;
  if (sex === null || !estimate?.category) return null;

  const text = strings.calculators.whr;
  return (
    <Card title={text.scaleTitle} subtitle={text.limit(sex, formatFixed(WHR_LIMITS[sex], 2))}>
      <BandedScale
        title={text.shortTitle}
        bands={getWhrBands(sex)}
        range={SCALE_RANGE}
        value={estimate.ratio}
        category={estimate.category}
      />
      <AppText variant="caption" color="textSoft">
        {text.explanations[estimate.category]}
      </AppText>
    </Card>
  );
}
