import { Badge } from '@/components/common/Badge';
import { CATEGORY_TONES, type BodyCategory } from '@/constants/categoryTones';
import { strings } from '@/constants/i18n';

type CategoryBadgeProps = { category: BodyCategory };

export function CategoryBadge({ category }: CategoryBadgeProps) {
  return <Badge label={strings.calculators.categories[category]} tone={CATEGORY_TONES[category]} />;
}
