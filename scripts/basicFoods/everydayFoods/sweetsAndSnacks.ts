import type { EverydayGroup } from './everydayGroup';

export const SWEETS_AND_SNACKS: EverydayGroup[] = [
  {
    role: 'sweetener',
    foods: [
      ['19335', 'Sugar, white', 'sugar', ['granulated sugar', 'caster sugar']],
      ['19334', 'Brown sugar', 'sugar', ['demerara sugar', 'muscovado sugar']],
      ['19336', 'Powdered sugar', 'sugar', ['icing sugar']],
      ['19296', 'Honey', 'honey'],
      ['19353', 'Maple syrup', 'maple', ['syrup']],
      ['19912', 'Agave syrup', 'agave', ['agave', 'agave nectar']],
      ['19304', 'Molasses', 'molasses', ['black treacle']],
    ],
  },
  {
    role: 'jam',
    foods: [
      ['19297', 'Jam', 'jam', ['strawberry jam', 'raspberry jam', 'preserves']],
      ['19303', 'Marmalade', 'marmalade', ['orange marmalade']],
      ['19300', 'Fruit jelly', 'jelly', ['jelly']],
      ['19294', 'Apple butter', 'apple'],
    ],
  },
  {
    role: 'chocolate',
    foods: [
      ['19904', 'Dark chocolate, 70-85% cocoa', 'dark', ['chocolate', 'plain chocolate']],
      ['19120', 'Milk chocolate', 'milk chocolate', ['chocolate', 'chocolate bar']],
      ['19087', 'White chocolate', 'white'],
      ['19080', 'Semisweet chocolate', 'semisweet', ['chocolate chips']],
    ],
  },
  {
    role: 'cookie',
    foods: [
      ['18159', 'Chocolate chip cookies', 'chocolate', ['cookies']],
      ['18178', 'Oatmeal cookies', 'oat'],
      ['18192', 'Shortbread', 'shortbread'],
      ['18172', 'Gingersnaps', 'ginger', ['ginger biscuits']],
      ['18173', 'Graham crackers', 'graham', ['digestive biscuits']],
      ['28351', 'Marie biscuits', 'marie', ['biscuits']],
    ],
  },
  {
    role: 'cake',
    foods: [
      ['18096', 'Chocolate cake, frosted', 'chocolate', ['cake']],
      ['18133', 'Sponge cake', 'sponge', ['cake']],
      ['18147', 'Cheesecake', 'cheesecake'],
      ['18151', 'Brownie', 'brownie'],
      ['18301', 'Apple pie', 'apple'],
    ],
  },
  {
    role: 'breakfastPastry',
    foods: [
      ['18239', 'Croissant', 'croissant'],
      ['18274', 'Blueberry muffin', 'muffin', ['muffin']],
      ['18255', 'Doughnut, glazed', 'doughnut'],
      ['18293', 'Pancakes, plain', 'pancake'],
      ['18367', 'Waffles, plain', 'waffle'],
    ],
  },
  {
    role: 'chilledDessert',
    foods: [
      ['19095', 'Ice cream, vanilla', 'ice cream', ['icecream']],
      ['19270', 'Ice cream, chocolate', 'ice cream'],
      ['19293', 'Frozen yogurt, vanilla', 'yogurt'],
      ['19097', 'Sherbet, orange', 'sherbet'],
      ['19193', 'Rice pudding', 'rice'],
      ['19183', 'Chocolate pudding', 'pudding'],
    ],
  },
  {
    role: 'savorySnack',
    foods: [
      ['19411', 'Potato chips, salted', 'potato', ['crisps', 'potato crisps', 'chips']],
      ['19056', 'Tortilla chips', 'tortilla', ['nachos', 'corn chips']],
      ['19034', 'Popcorn, air-popped', 'popcorn'],
      ['19047', 'Pretzels', 'pretzel'],
    ],
  },
  {
    role: null,
    foods: [
      ['19125', 'Chocolate hazelnut spread', 'chocolate', ['chocolate spread']],
      ['19015', 'Granola bar', 'granola', ['cereal bar']],
      ['19116', 'Marshmallows', 'marshmallow'],
      ['21224', 'Cheese pizza, cooked from frozen', 'pizza', ['pizza', 'margherita pizza']],
      ['22903', 'Pepperoni pizza, cooked from frozen', 'pizza'],
    ],
  },
];
