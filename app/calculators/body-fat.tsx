import { AgeField } from '@/components/calculators/AgeField';
import { BodyFatDetails } from '@/components/calculators/BodyFatDetails';
import { BodyFatSaveBar } from '@/components/calculators/BodyFatSaveBar';
import { BodyFatSummary } from '@/components/calculators/BodyFatSummary';
import { CalculatorScreen } from '@/components/calculators/CalculatorScreen';
import { DeferredDetails } from '@/components/calculators/DeferredDetails';
import { PrefilledChoiceField } from '@/components/calculators/PrefilledChoiceField';
import { PrefilledMeasurementField } from '@/components/calculators/PrefilledMeasurementField';
import { PrefilledTapeCard } from '@/components/calculators/PrefilledTapeCard';
import { Card } from '@/components/common/Card';
import { FieldPair } from '@/components/common/FieldPair';
import { strings } from '@/constants/i18n';
import { getBodyFatSites } from '@/domain/bodyFat';

export default function BodyFatRoute() {
  return (
    <CalculatorScreen
      title={strings.bodyFat.title}
      result={<BodyFatSummary />}
      footer={<BodyFatSaveBar />}
    >
      <Card>
        <PrefilledChoiceField name="sex" />
        <PrefilledMeasurementField name="heightCm" />
      </Card>
      <PrefilledTapeCard getSiteKeys={getBodyFatSites} />
      <Card>
        <FieldPair>
          <AgeField isOptional />
          <PrefilledMeasurementField name="weightKg" isOptional />
        </FieldPair>
      </Card>
      <DeferredDetails component={BodyFatDetails} />
    </CalculatorScreen>
  );
}
