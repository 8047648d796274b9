import type { EverydayGroup } from './everydayGroup';

export const DRINKS: EverydayGroup[] = [
  {
    role: 'juice',
    foods: [
      ['09209', 'Orange juice', 'orange', ['juice']],
      ['09016', 'Apple juice', 'apple'],
      ['09135', 'Grape juice', 'grape'],
      ['09273', 'Pineapple juice', 'pineapple'],
      ['09123', 'Grapefruit juice', 'grapefruit'],
      ['11540', 'Tomato juice', 'tomato'],
      ['14090', 'Coconut water', 'coconut'],
    ],
  },
  {
    role: 'softDrink',
    foods: [
      ['14148', 'Cola', 'cola', ['soda', 'soft drink', 'fizzy drink']],
      ['14293', 'Lemonade', 'lemon'],
      ['14136', 'Ginger ale', 'ginger'],
      ['14155', 'Tonic water', 'tonic'],
    ],
  },
  {
    role: 'beerOrWine',
    foods: [
      ['14003', 'Beer', 'beer', ['lager', 'ale']],
      ['14006', 'Light beer', 'beer'],
      ['14096', 'Red wine', 'red', ['wine']],
      ['14106', 'White wine', 'white', ['wine']],
      ['14253', 'Rosé wine', 'rose'],
    ],
  },
  {
    role: null,
    foods: [
      ['14209', 'Coffee, brewed', 'coffee', ['black coffee']],
      ['14210', 'Espresso', 'coffee'],
      ['14355', 'Black tea, brewed', 'tea', ['tea']],
      ['14278', 'Green tea, brewed', 'tea'],
      ['14411', 'Water', 'water', ['tap water']],
      ['14121', 'Club soda', 'water', ['sparkling water', 'soda water']],
      ['14416', 'Diet cola', 'cola', ['diet soda']],
      ['14037', 'Spirits, 40% alcohol', 'spirit', ['vodka', 'gin', 'rum', 'whiskey', 'whisky']],
    ],
  },
];
