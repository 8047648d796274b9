import { Column } from '@/components/common/Flex';
import { SectionHeading } from '@/components/common/SectionHeading';
import { FoodRow } from '@/components/products/FoodRow';
import { strings } from '@/constants/i18n';
import { createSelection, type FoodSelection } from '@/domain/food';
import { useBasicFoods } from '@/hooks/useBasicFoods';

type SwapStartersProps = { onPick: (selection: FoodSelection) => void };

// Cooked white rice, butter and raw chicken breast: a starch, a fat and a protein.
const STARTER_USDA_NUMBERS = ['20045', '01001', '05062'];

export function SwapStarters({ onPick }: SwapStartersProps) {
  const catalog = useBasicFoods().value;
  if (catalog === null) return null;

  const foods = STARTER_USDA_NUMBERS.flatMap((usdaNumber) => catalog.getFood(usdaNumber) ?? []);
  return (
    <Column gap="xs">
      <SectionHeading
        title={strings.substitute.startersTitle}
        annotation={strings.nutrients.per100g}
      />
      {foods.map((food) => (
        <FoodRow key={food.usdaNumber} food={food} onPress={() => onPick(createSelection(food))} />
      ))}
    </Column>
  );
}
