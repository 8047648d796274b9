import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Flex';
import { Notice } from '@/components/common/Notice';
import { QuantityTile } from '@/components/common/QuantityTile';
import { strings } from '@/constants/i18n';
import { formatFixed, formatMeasurement } from '@/constants/i18n/format';
import { splitBodyMass, TYPICAL_ERROR_POINTS, type BodyFatEstimate } from '@/domain/bodyFat';
import { findHealthyWaist } from '@/domain/bodyFatCategories';
import { convertFromMetric, UNITS } from '@/domain/units';
import { selectUnitSystem } from '@/store/selectors';
import { useAppStore } from '@/store/useAppStore';

type BodyCompositionCardProps = {
  estimate: BodyFatEstimate;
  ageYears: number | null;
  weightKg: number | null;
};

export function BodyCompositionCard({ estimate, ageYears, weightKg }: BodyCompositionCardProps) {
  const unitSystem = useAppStore(selectUnitSystem);
  const text = strings.bodyFat;
  const unit = UNITS[unitSystem].mass;
  const mass =
    weightKg === null ? null : splitBodyMass(convertFromMetric(weightKg, unit), estimate.percent);
  const healthyWaist = findHealthyWaist(estimate, ageYears, unitSystem);

  return (
    <Card title={text.detailsTitle}>
      {mass === null ? (
        <Notice message={text.weightInvitation} />
      ) : (
        <Row align="stretch">
          <QuantityTile label={text.fatMass} value={formatFixed(mass.fat, 1)} unit={unit} />
          <QuantityTile label={text.leanMass} value={formatFixed(mass.lean, 1)} unit={unit} />
        </Row>
      )}
      {healthyWaist !== null && (
        <Notice
          tone="accent"
          icon="flag-outline"
          message={
            healthyWaist === 'unrealistic'
              ? text.healthyWaistUnrealistic
              : text.healthyWaist(formatMeasurement('waistCm', healthyWaist, unitSystem))
          }
        />
      )}
      <AppText variant="caption" color="textSoft">
        {text.typicalError(TYPICAL_ERROR_POINTS[estimate.measurements.sex])}
      </AppText>
    </Card>
  );
}
