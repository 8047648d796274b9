import { ScrollContent } from '@/components/layout/ScrollContent';
import { TabHeading } from '@/components/layout/TabHeading';
import { strings } from '@/constants/i18n';

export default function RecipesRoute() {
  return (
    <ScrollContent>
      <TabHeading title={strings.common.tabs.recipes} />
    </ScrollContent>
  );
}
