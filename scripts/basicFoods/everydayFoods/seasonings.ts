import type { EverydayGroup } from './everydayGroup';

export const SEASONINGS: EverydayGroup[] = [
  {
    role: 'freshHerb',
    foods: [
      ['02044', 'Basil, fresh', 'basil'],
      ['11297', 'Parsley, fresh', 'parsley'],
      ['11165', 'Cilantro, raw', 'coriander', ['coriander', 'fresh coriander', 'coriander leaves']],
      ['02065', 'Mint, fresh', 'mint'],
      ['02045', 'Dill, fresh', 'dill'],
      ['11156', 'Chives, raw', 'chive'],
    ],
  },
  {
    role: 'driedHerb',
    foods: [
      ['02027', 'Oregano, dried', 'oregano'],
      ['02042', 'Thyme, dried', 'thyme'],
      ['02036', 'Rosemary, dried', 'rosemary'],
      ['02003', 'Basil, dried', 'basil'],
      ['02038', 'Sage, ground', 'sage'],
    ],
  },
  {
    role: 'sweetSpice',
    foods: [
      ['02010', 'Cinnamon, ground', 'cinnamon'],
      ['02025', 'Nutmeg, ground', 'nutmeg'],
      ['02021', 'Ground ginger', 'ginger'],
      ['02001', 'Allspice, ground', 'allspice'],
      ['02011', 'Cloves, ground', 'clove'],
      ['02006', 'Cardamom', 'cardamom'],
    ],
  },
  {
    role: 'savorySpice',
    foods: [
      ['02028', 'Paprika', 'paprika', ['smoked paprika']],
      ['02014', 'Cumin', 'cumin', ['cumin seeds', 'ground cumin']],
      ['02043', 'Turmeric, ground', 'turmeric'],
      ['02013', 'Coriander seeds', 'coriander', ['ground coriander']],
      ['02015', 'Curry powder', 'curry'],
      ['02009', 'Chili powder', 'chili'],
    ],
  },
  {
    role: null,
    foods: [
      ['02047', 'Salt', 'salt', ['table salt', 'sea salt']],
      ['02030', 'Black pepper', 'pepper', ['pepper', 'ground pepper', 'peppercorns']],
      ['02031', 'Cayenne pepper', 'chili', ['chili flakes', 'red pepper flakes']],
      ['02020', 'Garlic powder', 'garlic'],
      ['02050', 'Vanilla extract', 'vanilla', ['vanilla', 'vanilla essence']],
      ['18369', 'Baking powder', 'baking powder'],
      ['18372', 'Baking soda', 'baking soda', ['bicarbonate of soda']],
      ['18375', 'Yeast, dried', 'yeast'],
      ['19165', 'Cocoa powder, unsweetened', 'cocoa', ['cocoa', 'cacao']],
      ['19177', 'Gelatin powder', 'gelatin', ['gelatin', 'gelatine']],
    ],
  },
];
