import { CalculatorCards } from '@/components/calculators/CalculatorCards';
import { Disclaimer } from '@/components/calculators/Disclaimer';
import { ProfileBanner } from '@/components/calculators/ProfileBanner';
import { BrandMark } from '@/components/common/BrandMark';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { TabHeading } from '@/components/layout/TabHeading';
import { strings } from '@/constants/i18n';
import { sizes } from '@/constants/theme';

export default function CalculatorsRoute() {
  return (
    <ScrollContent>
      <TabHeading
        title={strings.common.appName}
        subtitle={strings.calculators.subtitle}
        action={<BrandMark size={sizes.touchTarget} />}
      />
      <ProfileBanner />
      <CalculatorCards />
      <Disclaimer />
    </ScrollContent>
  );
}
