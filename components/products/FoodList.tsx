import { memo, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Button } from '@/components/common/Button';
import { SectionHeading } from '@/components/common/SectionHeading';
import { useListProps } from '@/components/layout/useListProps';
import { strings } from '@/constants/i18n';
import type { BasicFood, Product } from '@/domain/food';
import type { OnlineProduct } from '@/domain/onlineProduct';

import { BasicFoodRow } from './BasicFoodRow';
import type { FoodHandlers } from './foodHandlers';
import { FoodRow } from './FoodRow';
import { OnlineProductRow } from './OnlineProductRow';

type ListedFood = Product | BasicFood | OnlineProduct;

export type FoodSection = {
  source: keyof typeof strings.products.sectionAnnotations;
  title: string;
  foods: readonly ListedFood[];
  /** Hides the rows past this count behind "Show all", so that later sections stay in reach. */
  collapsedRowCount?: number;
};

type FoodListItem = ListedFood | { control: 'heading' | 'showAll'; section: FoodSection };

type FoodListProps = {
  query: string;
  sections: FoodSection[];
  header: ReactElement | null;
  footer: ReactElement;
  handlers: FoodHandlers;
};

function createSectionItems(section: FoodSection, isExpanded: boolean): FoodListItem[] {
  const foods = isExpanded ? section.foods : section.foods.slice(0, section.collapsedRowCount);
  if (foods.length === 0) return [];
  const items: FoodListItem[] = [{ control: 'heading', section }, ...foods];
  return foods.length < section.foods.length ? [...items, { control: 'showAll', section }] : items;
}

const ListedFoodRow = memo(function ListedFoodRow({
  food,
  handlers,
}: {
  food: ListedFood;
  handlers: FoodHandlers;
}) {
  if ('portions' in food) return <BasicFoodRow food={food} onPick={handlers.onPickBasic} />;
  if ('missingValues' in food) return <OnlineProductRow product={food} handlers={handlers} />;
  return <FoodRow food={food} onPress={() => handlers.onPickSaved(food)} />;
});

export function FoodList({ query, sections, header, footer, handlers }: FoodListProps) {
  const [expandedQueries, setExpandedQueries] = useState<
    Partial<Record<FoodSection['source'], string>>
  >({});
  const items = sections.flatMap((section) =>
    createSectionItems(section, expandedQueries[section.source] === query),
  );

  function renderItem({ item }: { item: FoodListItem }) {
    if (!('control' in item)) return <ListedFoodRow food={item} handlers={handlers} />;

    const { source, title, foods } = item.section;
    if (item.control === 'heading')
      return (
        <SectionHeading title={title} annotation={strings.products.sectionAnnotations[source]} />
      );
    return (
      <Button
        label={strings.products.showAll(foods.length)}
        variant="text"
        onPress={() => setExpandedQueries({ ...expandedQueries, [source]: query })}
      />
    );
  }

  return (
    <FlatList
      {...useListProps()}
      data={items}
      // Rows hold no state, so index keys let each keystroke update them instead of remounting.
      keyExtractor={(_, index) => String(index)}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}
