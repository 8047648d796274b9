import { Card } from '@/components/common/Card';
import { ChangeRow } from '@/components/common/ChangeRow';
import { Column } from '@/components/common/Flex';
import { strings } from '@/constants/i18n';
import { formatNutrient } from '@/constants/i18n/format';
import { BASES } from '@/domain/nutrients';
import type { RecipeDraft } from '@/domain/recipe';
import { summarizeDraft } from '@/domain/recipeDraft';

type RecipeImpactCardProps = { before: RecipeDraft; after: RecipeDraft };

export function RecipeImpactCard({ before, after }: RecipeImpactCardProps) {
  const servingBefore = summarizeDraft(before).perServing;
  const servingAfter = summarizeDraft(after).perServing;
  if (servingBefore === null || servingAfter === null) return null;

  return (
    <Card title={strings.substitute.recipeImpactTitle}>
      <Column gap="xs">
        {BASES.map((basis) => (
          <ChangeRow
            key={basis}
            label={strings.nutrients.shortLabels[basis]}
            before={formatNutrient(basis, servingBefore[basis])}
            after={formatNutrient(basis, servingAfter[basis])}
          />
        ))}
      </Column>
    </Card>
  );
}
