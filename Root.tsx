import { ExpoRoot } from 'expo-router';
import { useMemo } from 'react';

import { OnlineLookupContext } from '@/hooks/useOnlineLookup';
import type { FoodSource } from '@/services/foodSource';
import { createOnlineLookup } from '@/services/onlineLookup';

type RootProps = { foodSource: FoodSource };

const routeContext = require.context('./app');

export function Root({ foodSource }: RootProps) {
  const onlineLookup = useMemo(() => createOnlineLookup(foodSource), [foodSource]);
  return (
    <OnlineLookupContext value={onlineLookup}>
      <ExpoRoot context={routeContext} />
    </OnlineLookupContext>
  );
}
