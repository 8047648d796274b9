import { useDeferredValue } from 'react';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { strings } from '@/constants/i18n';
import { useBasicFoodSearch } from '@/hooks/useFoodSearch';

const FOOD_SEGMENTS = ['saved', 'basic'] as const;

export type FoodSegment = (typeof FOOD_SEGMENTS)[number];

type FoodSegmentsProps = {
  query: string;
  value: FoodSegment;
  onChange: (segment: FoodSegment) => void;
};

/** Chooses the list to show. The count of basic foods follows after that list is painted. */
export function FoodSegments({ query, value, onChange }: FoodSegmentsProps) {
  const deferredQuery = useDeferredValue(query);
  const { foods, isEmpty } = useBasicFoodSearch(deferredQuery);
  const hasCount = deferredQuery.trim() !== '' && (isEmpty || foods.length > 0);
  const text = strings.products;

  return (
    <SegmentedControl
      label={text.segmentGroup}
      options={FOOD_SEGMENTS}
      optionLabels={{
        saved: text.saved,
        basic: hasCount ? text.basicWithCount(foods.length) : text.basic,
      }}
      value={value}
      onChange={onChange}
    />
  );
}
