import { AgeField } from '@/components/calculators/AgeField';
import { CalculatorScreen } from '@/components/calculators/CalculatorScreen';
import { CalorieOutlook } from '@/components/calculators/CalorieOutlook';
import { CalorieSummary } from '@/components/calculators/CalorieSummary';
import { DeferredDetails } from '@/components/calculators/DeferredDetails';
import { PrefilledChoiceField } from '@/components/calculators/PrefilledChoiceField';
import { PrefilledMeasurementField } from '@/components/calculators/PrefilledMeasurementField';
import { Card } from '@/components/common/Card';
import { FieldPair } from '@/components/common/FieldPair';
import { Notice } from '@/components/common/Notice';
import { strings } from '@/constants/i18n';

export default function CaloriesRoute() {
  const { title, explanation } = strings.calculators.calories;
  return (
    <CalculatorScreen title={title} result={<CalorieSummary />}>
      <Card>
        <PrefilledChoiceField name="sex" />
        <PrefilledMeasurementField name="heightCm" />
        <FieldPair>
          <AgeField />
          <PrefilledMeasurementField name="weightKg" />
        </FieldPair>
      </Card>
      <Card>
        <PrefilledChoiceField name="goal" />
        <DeferredDetails component={CalorieOutlook} />
      </Card>
      <Card>
        <PrefilledChoiceField name="activity" />
      </Card>
      <Notice message={explanation} />
    </CalculatorScreen>
  );
}
