import type { EverydayGroup } from './everydayGroup';

export const SEAFOOD: EverydayGroup[] = [
  {
    role: 'whiteFish',
    foods: [
      ['15015', 'Cod, raw', 'cod', ['fish', 'white fish', 'cod fillet']],
      ['15016', 'Cod, cooked', 'cod'],
      ['15033', 'Haddock, raw', 'haddock', ['haddock fillet']],
      ['15034', 'Haddock, cooked', 'haddock'],
      ['15261', 'Tilapia, raw', 'tilapia', ['tilapia fillet']],
      ['15262', 'Tilapia, cooked', 'tilapia'],
      ['15066', 'Pollock, raw', 'pollock', ['coley']],
      ['15036', 'Halibut, raw', 'halibut'],
      ['15091', 'Sea bass, raw', 'bass', ['seabass', 'sea bass fillet']],
      ['15028', 'Sole or flounder, raw', 'sole', ['sole', 'flounder', 'plaice']],
    ],
  },
  {
    role: 'oilyFish',
    foods: [
      ['15236', 'Salmon, farmed, raw', 'salmon', ['salmon fillet', 'fish']],
      ['15237', 'Salmon, farmed, cooked', 'salmon'],
      ['15076', 'Salmon, wild, raw', 'salmon'],
      ['15127', 'Tuna steak, raw', 'tuna', ['tuna', 'yellowfin tuna']],
      ['15221', 'Tuna steak, cooked', 'tuna'],
      ['15240', 'Trout, raw', 'trout', ['rainbow trout', 'trout fillet']],
      ['15241', 'Trout, cooked', 'trout'],
      ['15046', 'Mackerel, raw', 'mackerel', ['mackerel fillet']],
      ['15047', 'Mackerel, cooked', 'mackerel'],
      ['15039', 'Herring, raw', 'herring'],
    ],
  },
  {
    role: 'preservedFish',
    foods: [
      ['15121', 'Tuna, canned in water, drained', 'tuna', ['tuna fish']],
      ['15119', 'Tuna, canned in oil, drained', 'tuna'],
      ['15088', 'Sardines, canned in oil, drained', 'sardine', ['pilchards']],
      ['15260', 'Pink salmon, canned, drained', 'salmon', ['canned salmon']],
      ['15077', 'Smoked salmon', 'salmon', ['lox']],
      ['15042', 'Kipper, smoked', 'herring', ['smoked herring']],
    ],
  },
  {
    role: 'shellfish',
    foods: [
      ['15270', 'Shrimp, raw', 'shrimp', ['king prawns']],
      ['15271', 'Shrimp, cooked', 'shrimp'],
      ['15164', 'Mussels, raw', 'mussel'],
      ['15165', 'Mussels, cooked', 'mussel'],
      ['15172', 'Scallops, raw', 'scallop'],
      ['15175', 'Squid, raw', 'squid', ['calamari']],
      ['15157', 'Clams, raw', 'clam'],
      ['15140', 'Crab, cooked', 'crab', ['crab meat']],
      ['15148', 'Lobster, cooked', 'lobster'],
    ],
  },
  {
    role: null,
    foods: [
      ['15002', 'Anchovies, canned in oil, drained', 'anchovy'],
      ['15167', 'Oysters, raw', 'oyster'],
      ['15027', 'Fish sticks, cooked', 'fish stick', ['fish fingers']],
    ],
  },
];
