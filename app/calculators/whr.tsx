import { CalculatorScreen } from '@/components/calculators/CalculatorScreen';
import { DeferredDetails } from '@/components/calculators/DeferredDetails';
import { PrefilledChoiceField } from '@/components/calculators/PrefilledChoiceField';
import { PrefilledTapeCard } from '@/components/calculators/PrefilledTapeCard';
import { SaveToJournalBar } from '@/components/calculators/SaveToJournalBar';
import { WhrDetails } from '@/components/calculators/WhrDetails';
import { WhrSummary } from '@/components/calculators/WhrSummary';
import { Card } from '@/components/common/Card';
import { strings } from '@/constants/i18n';
import { WHR_SITES } from '@/domain/waistHipRatio';

export default function WhrRoute() {
  return (
    <CalculatorScreen
      title={strings.calculators.whr.title}
      result={<WhrSummary />}
      footer={<SaveToJournalBar measurementKeys={WHR_SITES} />}
    >
      <Card>
        <PrefilledChoiceField name="sex" />
      </Card>
      <PrefilledTapeCard getSiteKeys={() => WHR_SITES} />
      <DeferredDetails component={WhrDetails} />
    </CalculatorScreen>
  );
}
