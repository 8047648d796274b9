import { createLazyResourceHook } from './createLazyResourceHook';

/** The built-in food table. It loads and is indexed after the first screen. */
export const useBasicFoods = createLazyResourceHook(async () => {
  const { createBasicFoodCatalog } = await import('@/services/basicFoods/catalog');
  return createBasicFoodCatalog();
});
