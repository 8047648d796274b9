import type { FoodRole } from '@/domain/suggestions/culinaryProfile';

import { GROUP_CODES, type UsdaFood } from './usdaSource';

/** Tested against the SR28 description. The first match applies, and null means no role. */
type RoleRule = [pattern: RegExp, role: FoodRole | null];

const ANY_DESCRIPTION = /./;

// Separates cod, bass and snapper from trout, salmon and mackerel.
const MIN_OILY_FISH_FAT_PER_100G = 5;

const COMMON_MEAT_RULES: RoleRule[] = [
  [
    /(separable|rendered|leaf) fat|backfat|suet|skin only|, skin\b|feet|ears|tail,|pate|gravy|breaded|salt pork/i,
    null,
  ],
  [/liver|heart|kidney|gizzard|giblets|tongue/, 'offal'],
  [/by-products|brain|sweetbread|testes/, null],
  [/bacon|sausage/i, 'sausage'],
  [/\bground/i, 'groundMeat'],
];
const RED_MEAT_RULES: RoleRule[] = [...COMMON_MEAT_RULES, [ANY_DESCRIPTION, 'redMeat']];

const RULES_BY_GROUP: Record<string, RoleRule[]> = {
  [GROUP_CODES.poultry]: [...COMMON_MEAT_RULES, [ANY_DESCRIPTION, 'poultry']],
  [GROUP_CODES.beef]: RED_MEAT_RULES,
  [GROUP_CODES.pork]: RED_MEAT_RULES,
  [GROUP_CODES.lambAndGame]: RED_MEAT_RULES,
  [GROUP_CODES.sausages]: [
    [/spread|pate|liver/i, null],
    [/salami|bologna|summer sausage/i, 'deliMeat'],
    [/sausage|wurst|furter|kielbasa|bacon/i, 'sausage'],
    [ANY_DESCRIPTION, 'deliMeat'],
  ],
  [GROUP_CODES.seafood]: [
    [/caviar|roe|salad|dried|salted|, liquid|cakes|gefilte/, null],
    [/^(Crustaceans|Mollusks)/, 'shellfish'],
    [/canned|smoked/, 'preservedFish'],
    [/salmon|trout|tuna|mackerel/i, 'oilyFish'],
    [/^Fish/, 'whiteFish'],
  ],
  [GROUP_CODES.dairy]: [
    [/^Cheese, (cottage|cream|ricotta|neufchatel)/, 'freshCheese'],
    [/^Cheese, (mozzarella|goat, semisoft|roquefort|limburger|fresh|white)/, 'softCheese'],
    [/^Cheese,/, 'hardCheese'],
    [/dry|dried|powder|condensed|evaporated|yolk|topping/, null],
    [/ice cream|^Yogurt, frozen/i, 'chilledDessert'],
    [/^Yogurt/, 'yogurt'],
    [/^Milk,/, 'milk'],
    [/^(Cream,|Sour cream)/, 'cream'],
    [/^Egg,/, 'egg'],
    [/^Butter,/, 'solidFat'],
  ],
  [GROUP_CODES.fats]: [
    [/dressing|^Mayonnaise/i, 'dressing'],
    [/^Oil/, 'oil'],
    [/^(Margarine|Butter,|Fat,|Shortening|Animal fat)/, 'solidFat'],
  ],
  [GROUP_CODES.fruit]: [
    [/^(Lemon|Lime) juice/, 'acid'],
    [/undiluted|peel, raw|powder|^(Olives|Rhubarb|Tamarinds|Cranberry(-| sauce)|Maraschino)/, null],
    [/^[^,]*(juice|nectar\b)/i, 'juice'],
    [/^Avocados/, 'dip'],
    [/^(Plantains|Breadfruit)/, 'potato'],
    [/(dried|dehydrated)(?!.*stewed)|^(Raisins|Dates)/, 'driedFruit'],
    [/berries|^(Cherries|Currants)/, 'berry'],
    [ANY_DESCRIPTION, 'fruit'],
  ],
  [GROUP_CODES.vegetables]: [
    [
      /dried|dehydrated|powder|dry mix|pickle|paste|salad|pudding|souffle|pancakes|pie mix|rings|, skin/i,
      null,
    ],
    [/^(Seaweed|Wasabi|Lemon grass|Epazote|Grape leaves|Peppers?, (?!sweet))/, null],
    [/^[^,]*juice/, 'juice'],
    [/^Tomato.*canned/, 'tomatoBase'],
    [/^(Lettuce|Radicchio|Cress|Chicory,).*raw/, 'saladLeaf'],
    [/leaves|greens|leafy|spinach|^(Kale|Cabbage|Collards|Chard)/i, 'cookingGreen'],
    [/^(Potato|Sweet potato|Yam,|Taro,|Cassava|Mountain yam)/i, 'potato'],
    [
      /^(Carrots|Parsnips|Beets|Turnips|Rutabagas|Celeriac|Pumpkin,|Squash, winter|Salsify|Kohlrabi)/,
      'rootVegetable',
    ],
    [/^(Onions|Leeks).*raw/, 'onion'],
    [/^(Tomatoes|Cucumber|Radishes|Peppers).*raw/, 'saladVegetable'],
    [ANY_DESCRIPTION, 'vegetable'],
  ],
  [GROUP_CODES.legumes]: [
    [/^Peanut butter/, 'nutButter'],
    [/^Peanuts/, 'nut'],
    [/^Soymilk/, 'milk'],
    [/^Soy sauce/, 'seasoningSauce'],
    [/^Tofu, (?!dried|salted)/, 'tofu'],
    [/^(Tempeh|Vegetarian|(Chicken|Meatballs), meatless)/, 'meatAlternative'],
    [/mature|^Refried/, 'legume'],
  ],
  [GROUP_CODES.nuts]: [
    [/flour|meal|coconut|chestnuts|acorn|ginkgo|formulated|bread|lotus|almond paste/, null],
    [/butter,/, 'nutButter'],
    [/^Nuts/, 'nut'],
    [/^Seeds/, 'seed'],
  ],
  [GROUP_CODES.grains]: [
    [/^(Pasta|Noodles|Macaroni|Spaghetti)/, 'pasta'],
    [/flour|^Cornmeal/, 'flour'],
    [/bran|germ|gluten|Tapioca|sprouted/, null],
    [ANY_DESCRIPTION, 'grain'],
  ],
  [GROUP_CODES.cereals]: [[ANY_DESCRIPTION, 'cereal']],
  [GROUP_CODES.bakery]: [
    [/(dry mix|dough\b(?<!sourdough))(?!.*(prepared|baked))|stuffing|^Bread crumbs/, null],
    [/^(Bread,|Rolls|Bagels|English muffins|Tortillas|Focaccia)/, 'bread'],
    [/^Crackers/, 'cracker'],
    [/^Cookie/, 'cookie'],
    [/^(Cake|Pie,|Coffeecake|Cheesecake)/, 'cake'],
    [/^(Croissants|Muffin|Doughnuts|Pancakes|Waffle|Danish|Sweet rolls)/, 'breakfastPastry'],
  ],
  [GROUP_CODES.sweets]: [
    [/dry mix(?!.*prepared)/, null],
    [/^(Sugars|Syrups?),/, 'sweetener'],
    [/^(Jams|Jellies)/, 'jam'],
    [/^(Candies, (milk |dark |(semi)?sweet )?chocolate|Chocolate,)/, 'chocolate'],
    [/^(Ice creams|Frozen|Puddings)/, 'chilledDessert'],
  ],
  [GROUP_CODES.snacks]: [
    [/granola|trail mix|chocolate|caramel|banana/, null],
    [/rice cake|cracker/i, 'cracker'],
    [/chips|popcorn|pretzels|corn-based/i, 'savorySnack'],
  ],
  [GROUP_CODES.soups]: [
    [/(condensed|dry|cube|powder)(?!.*prepared)/, null],
    [/^Soup, (stock|\w+ broth)/, 'broth'],
    [/^Soup/, 'soup'],
  ],
  [GROUP_CODES.drinks]: [
    [/^Alcoholic beverages?, (beer|wine)/i, 'beerOrWine'],
    [/^(Beverages, )?carbonated/i, 'softDrink'],
  ],
};

/** The role of a food that is not an everyday food, or null when it has no clear one. */
export function inferRole({ groupCode, description, nutrients }: UsdaFood): FoodRole | null {
  const [, role = null] =
    RULES_BY_GROUP[groupCode]?.find(([pattern]) => pattern.test(description)) ?? [];
  return role === 'whiteFish' && nutrients.fat100 >= MIN_OILY_FISH_FAT_PER_100G ? 'oilyFish' : role;
}
