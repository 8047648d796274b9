import type { EverydayGroup } from './everydayGroup';

export const FATS_AND_SAUCES: EverydayGroup[] = [
  {
    role: 'solidFat',
    foods: [
      ['01001', 'Butter, salted', 'butter'],
      ['01145', 'Butter, unsalted', 'butter'],
      ['01003', 'Ghee', 'ghee', ['clarified butter']],
      ['04611', 'Margarine', 'margarine'],
      ['04613', 'Vegetable oil spread, 60% fat', 'spread', ['spread']],
      ['04002', 'Lard', 'lard'],
    ],
  },
  {
    role: 'oil',
    foods: [
      ['04053', 'Olive oil', 'olive', ['oil', 'extra virgin olive oil']],
      ['04582', 'Canola oil', 'canola', ['oil', 'rapeseed oil', 'vegetable oil', 'cooking oil']],
      ['04506', 'Sunflower oil', 'sunflower', ['oil']],
      ['04047', 'Coconut oil', 'coconut'],
      ['04581', 'Avocado oil', 'avocado'],
      ['04042', 'Peanut oil', 'peanut', ['groundnut oil']],
      ['04518', 'Corn oil', 'corn'],
      ['04044', 'Soybean oil', 'soy'],
      ['04058', 'Sesame oil', 'sesame'],
    ],
  },
  {
    role: 'dressing',
    foods: [
      ['04025', 'Mayonnaise', 'mayonnaise', ['mayo']],
      ['04641', 'Mayonnaise, light', 'mayonnaise'],
      ['04639', 'Ranch dressing', 'ranch', ['salad dressing']],
      ['43015', 'Caesar dressing', 'caesar'],
      ['04114', 'Italian dressing', 'italian'],
      ['04135', 'Vinaigrette', 'vinaigrette'],
    ],
  },
  {
    role: 'dip',
    foods: [
      ['16158', 'Hummus', 'hummus', ['houmous']],
      ['09037', 'Avocado, raw', 'avocado'],
      ['27065', 'Bean dip', 'bean'],
    ],
  },
  {
    role: 'tableSauce',
    foods: [
      ['11935', 'Ketchup', 'ketchup', ['tomato ketchup', 'catsup']],
      ['06150', 'Barbecue sauce', 'barbecue'],
      ['27048', 'Steak sauce', 'steak', ['brown sauce']],
      ['27050', 'Sweet and sour sauce', 'sweet and sour'],
      ['06972', 'Tomato chili sauce', 'chili'],
    ],
  },
  {
    role: 'seasoningSauce',
    foods: [
      ['16123', 'Soy sauce', 'soy', ['shoyu']],
      ['06179', 'Fish sauce', 'fish'],
      ['06176', 'Oyster sauce', 'oyster'],
      ['06112', 'Teriyaki sauce', 'teriyaki'],
      ['06971', 'Worcestershire sauce', 'worcestershire', ['worcester sauce']],
    ],
  },
  {
    role: 'acid',
    foods: [
      ['02048', 'Cider vinegar', 'cider', ['vinegar', 'apple cider vinegar']],
      ['02053', 'White vinegar', 'distilled', ['vinegar']],
      ['02068', 'Red wine vinegar', 'wine'],
      ['02069', 'Balsamic vinegar', 'balsamic'],
      ['09152', 'Lemon juice, raw', 'lemon'],
      ['09160', 'Lime juice, raw', 'lime'],
    ],
  },
  {
    role: 'broth',
    foods: [
      ['06194', 'Chicken broth', 'chicken', ['broth']],
      ['06008', 'Beef broth', 'beef'],
      ['06700', 'Vegetable broth', 'vegetable'],
    ],
  },
  {
    role: 'soup',
    foods: [
      ['06559', 'Tomato soup', 'tomato', ['soup']],
      ['06419', 'Chicken noodle soup', 'chicken', ['chicken soup']],
      ['06468', 'Vegetable soup', 'vegetable'],
      ['06443', 'Cream of mushroom soup', 'mushroom', ['mushroom soup']],
      ['06039', 'Minestrone soup', 'minestrone', ['minestrone']],
      ['06449', 'Pea soup', 'pea'],
    ],
  },
  {
    role: null,
    foods: [
      ['02046', 'Mustard, yellow', 'mustard', ['dijon mustard', 'english mustard']],
      ['06164', 'Salsa', 'salsa'],
      ['06626', 'Pesto', 'pesto'],
      ['06168', 'Hot sauce', 'chili'],
      ['16112', 'Miso', 'miso', ['miso paste']],
      ['43406', 'Yeast extract spread', 'yeast'],
    ],
  },
];
