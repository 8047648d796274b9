import type { EverydayGroup } from './everydayGroup';

export const LEGUMES_AND_NUTS: EverydayGroup[] = [
  {
    role: 'legume',
    foods: [
      ['16070', 'Lentils, boiled', 'lentil', ['green lentils', 'brown lentils']],
      ['16069', 'Lentils, dry, raw', 'lentil'],
      ['16144', 'Red lentils, dry, raw', 'lentil'],
      ['16057', 'Chickpeas, boiled', 'chickpea', ['garbanzo beans', 'chick peas']],
      ['16358', 'Chickpeas, canned, drained', 'chickpea'],
      ['16056', 'Chickpeas, dry, raw', 'chickpea'],
      ['16028', 'Kidney beans, boiled', 'kidney', ['beans', 'red kidney beans']],
      ['16145', 'Kidney beans, canned, drained', 'kidney'],
      ['16027', 'Kidney beans, dry, raw', 'kidney'],
      ['16015', 'Black beans, boiled', 'black', ['beans']],
      ['16014', 'Black beans, dry, raw', 'black'],
      ['16050', 'White beans, boiled', 'white', ['cannellini beans']],
      ['16051', 'White beans, canned', 'white'],
      ['16038', 'Navy beans, boiled', 'white', ['haricot beans']],
      ['16043', 'Pinto beans, boiled', 'pinto'],
      ['16072', 'Lima beans, boiled', 'lima', ['butter beans']],
      ['16053', 'Fava beans, boiled', 'fava', ['broad beans']],
      ['16063', 'Black-eyed peas, boiled', 'black-eyed', ['black-eyed beans']],
      ['16086', 'Split peas, boiled', 'split'],
      ['16085', 'Split peas, dry, raw', 'split'],
      ['11212', 'Edamame, cooked', 'soy', ['edamame beans']],
    ],
  },
  {
    role: 'plantProtein',
    foods: [
      ['16126', 'Tofu, firm', 'tofu', ['bean curd']],
      ['16127', 'Tofu, soft', 'tofu', ['silken tofu']],
      ['16114', 'Tempeh', 'tempeh'],
    ],
  },
  {
    role: 'nut',
    foods: [
      ['12061', 'Almonds', 'almond', ['nuts', 'ground almonds', 'flaked almonds', 'raw almonds']],
      ['12155', 'Walnuts', 'walnut', ['nuts']],
      ['12087', 'Cashews, raw', 'cashew', ['cashew nuts']],
      ['16087', 'Peanuts, raw', 'peanut', ['groundnuts']],
      ['16090', 'Peanuts, roasted, salted', 'peanut'],
      ['12120', 'Hazelnuts', 'hazelnut', ['filberts']],
      ['12151', 'Pistachios, raw', 'pistachio', ['pistachio nuts']],
      ['12142', 'Pecans', 'pecan', ['pecan nuts']],
      ['12078', 'Brazil nuts', 'brazil'],
      ['12131', 'Macadamia nuts, raw', 'macadamia', ['macadamia']],
      ['12147', 'Pine nuts', 'pine'],
    ],
  },
  {
    role: 'seed',
    foods: [
      ['12006', 'Chia seeds', 'chia', ['chia']],
      ['12220', 'Flaxseed', 'flax', ['linseed', 'flax seeds', 'ground flaxseed']],
      ['12036', 'Sunflower seeds', 'sunflower'],
      ['12014', 'Pumpkin seeds', 'pumpkin', ['pepitas']],
      ['12023', 'Sesame seeds', 'sesame', ['sesame']],
      ['12012', 'Hemp seeds', 'hemp'],
    ],
  },
  {
    role: 'nutButter',
    foods: [
      ['16098', 'Peanut butter, smooth', 'peanut'],
      ['16097', 'Peanut butter, crunchy', 'peanut'],
      ['12195', 'Almond butter', 'almond'],
      ['12088', 'Cashew butter', 'cashew'],
      ['12040', 'Sunflower seed butter', 'sunflower'],
      ['12166', 'Tahini', 'tahini', ['sesame paste']],
    ],
  },
  {
    role: null,
    foods: [
      ['16006', 'Baked beans, canned', 'bean'],
      ['16138', 'Falafel', 'falafel'],
      ['16147', 'Veggie burger, uncooked', 'soy'],
    ],
  },
];
