import type { EverydayGroup } from './everydayGroup';

export const DAIRY_AND_EGGS: EverydayGroup[] = [
  {
    role: 'egg',
    foods: [
      ['01123', 'Egg, whole, raw', 'egg'],
      ['01129', 'Egg, hard-boiled', 'egg', ['boiled egg']],
      ['01128', 'Egg, fried', 'egg'],
      ['01131', 'Egg, poached', 'egg'],
      ['01132', 'Egg, scrambled', 'egg'],
      ['01130', 'Omelet, plain, cooked', 'egg'],
      ['01124', 'Egg white, raw', 'egg white'],
      ['01138', 'Duck egg, raw', 'duck'],
    ],
  },
  {
    role: 'milk',
    foods: [
      ['01077', 'Whole milk', 'milk', ['milk', 'full fat milk', "cow's milk", 'full cream milk']],
      ['01079', 'Reduced-fat milk, 2%', 'milk', ['milk', 'semi-skimmed milk']],
      ['01082', 'Low-fat milk, 1%', 'milk', ['milk']],
      ['01085', 'Skim milk', 'milk', ['milk', 'fat-free milk', 'nonfat milk']],
      ['01088', 'Buttermilk, low-fat', 'buttermilk'],
      ['01106', 'Goat milk', 'goat milk', ["goat's milk"]],
      ['16222', 'Soy milk, unsweetened', 'soy milk', ['soy drink', 'soymilk']],
      ['14091', 'Almond milk, unsweetened', 'almond', ['almond drink']],
      ['14639', 'Rice milk, unsweetened', 'rice', ['rice drink']],
    ],
  },
  {
    role: 'yogurt',
    foods: [
      ['01116', 'Yogurt, plain, whole milk', 'yogurt', ['natural yogurt']],
      ['01117', 'Yogurt, plain, low-fat', 'yogurt'],
      ['01118', 'Yogurt, plain, fat-free', 'yogurt', ['nonfat yogurt']],
      ['01293', 'Greek yogurt, plain, whole milk', 'greek yogurt'],
      [
        '01256',
        'Greek yogurt, plain, fat-free',
        'greek yogurt',
        ['nonfat greek yogurt', '0% greek yogurt'],
      ],
      ['01119', 'Vanilla yogurt, low-fat', 'yogurt'],
      ['01121', 'Fruit yogurt, low-fat', 'fruit', ['strawberry yogurt']],
    ],
  },
  {
    role: 'cream',
    foods: [
      ['01053', 'Heavy cream', 'whipping', ['cream', 'double cream', 'whipping cream']],
      ['01050', 'Light cream', 'light cream', ['cream', 'single cream']],
      ['01049', 'Half and half', 'half and half'],
      ['01056', 'Sour cream', 'sour cream', ['soured cream']],
      ['01178', 'Sour cream, reduced-fat', 'sour cream'],
      ['12118', 'Coconut milk, canned', 'coconut'],
    ],
  },
  {
    role: 'hardCheese',
    foods: [
      ['01009', 'Cheddar cheese', 'cheddar', ['cheese', 'cheddar', 'mature cheddar']],
      ['01260', 'Cheddar cheese, reduced-fat', 'cheddar'],
      ['01033', 'Parmesan cheese', 'parmesan', ['parmesan', 'parmigiano']],
      ['01040', 'Swiss cheese', 'swiss', ['emmental']],
      ['01022', 'Gouda cheese', 'gouda', ['gouda']],
      ['01018', 'Edam cheese', 'edam', ['edam']],
      ['01023', 'Gruyère cheese', 'gruyere', ['gruyere']],
      ['01035', 'Provolone cheese', 'provolone', ['provolone']],
      ['01025', 'Monterey Jack cheese', 'monterey', ['monterey jack']],
      ['01038', 'Romano cheese', 'romano', ['pecorino']],
    ],
  },
  {
    role: 'softCheese',
    foods: [
      ['01026', 'Mozzarella cheese', 'mozzarella', ['mozzarella']],
      ['01028', 'Mozzarella cheese, part-skim', 'mozzarella'],
      ['01019', 'Feta cheese', 'feta', ['feta']],
      ['01006', 'Brie cheese', 'brie', ['brie']],
      ['01007', 'Camembert cheese', 'camembert', ['camembert']],
      ['01004', 'Blue cheese', 'blue', ['stilton', 'gorgonzola']],
      ['01159', 'Goat cheese, soft', 'goat', ["goat's cheese", 'chevre']],
    ],
  },
  {
    role: 'freshCheese',
    foods: [
      ['01012', 'Cottage cheese', 'cottage'],
      ['01015', 'Cottage cheese, low-fat', 'cottage'],
      ['01036', 'Ricotta cheese', 'ricotta', ['ricotta']],
      ['01017', 'Cream cheese', 'cream cheese', ['soft cheese']],
      ['43274', 'Cream cheese, low-fat', 'cream cheese', ['light cream cheese']],
    ],
  },
  {
    role: null,
    foods: [
      ['01125', 'Egg yolk, raw', 'egg'],
      ['01095', 'Condensed milk, sweetened', 'milk'],
      ['01096', 'Evaporated milk', 'milk'],
      ['01102', 'Chocolate milk', 'milk'],
      ['01091', 'Milk powder, skim', 'milk', ['dried milk', 'powdered milk']],
      ['14066', 'Whey protein powder', 'whey', ['protein powder', 'whey']],
    ],
  },
];
