export const TAB_NAMES = ['calculators', 'products', 'recipes', 'journal', 'profile'] as const;
export type TabName = (typeof TAB_NAMES)[number];

export const TABS = {
  calculators: { href: '/', icon: 'calculator' },
  products: { href: '/products', icon: 'nutrition' },
  recipes: { href: '/recipes', icon: 'restaurant' },
  journal: { href: '/journal', icon: 'book' },
  profile: { href: '/profile', icon: 'person' },
} as const satisfies Record<TabName, object>;
