import { BmiDetails } from '@/components/calculators/BmiDetails';
import { BmiSummary } from '@/components/calculators/BmiSummary';
import { CalculatorScreen } from '@/components/calculators/CalculatorScreen';
import { DeferredDetails } from '@/components/calculators/DeferredDetails';
import { PrefilledMeasurementField } from '@/components/calculators/PrefilledMeasurementField';
import { SaveToJournalBar } from '@/components/calculators/SaveToJournalBar';
import { Card } from '@/components/common/Card';
import { strings } from '@/constants/i18n';

export default function BmiRoute() {
  return (
    <CalculatorScreen
      title={strings.calculators.bmi.title}
      result={<BmiSummary />}
      footer={<SaveToJournalBar measurementKeys={['weightKg']} />}
    >
      <Card>
        <PrefilledMeasurementField name="weightKg" />
        <PrefilledMeasurementField name="heightCm" />
      </Card>
      <DeferredDetails component={BmiDetails} />
    </CalculatorScreen>
  );
}
