import type { ReactNode } from 'react';

import { InnerScreen } from '@/components/layout/InnerScreen';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { strings } from '@/constants/i18n';
import type { BasicFood } from '@/domain/food';
import { useBasicFoods } from '@/hooks/useBasicFoods';

import { BasicFoodsStatus } from './BasicFoodsStatus';

type BasicFoodLoaderProps = { usdaNumber: string; children: (food: BasicFood) => ReactNode };

/** Renders a route that names a basic food, once the table has loaded. */
export function BasicFoodLoader({ usdaNumber, children }: BasicFoodLoaderProps) {
  const catalog = useBasicFoods().value;
  if (catalog === null) {
    return (
      <InnerScreen title={strings.products.basic} parentHref="/products">
        <ScrollContent>
          <BasicFoodsStatus />
        </ScrollContent>
      </InnerScreen>
    );
  }
  const food = catalog.getFood(usdaNumber);
  return food ? children(food) : <NotFoundScreen tab="products" />;
}
