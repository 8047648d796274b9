import type { RewriteRule } from '../rewriteRules';

/** Rewrites meat, poultry and seafood descriptions in a butcher's terms. */
export const MEAT_RULES: RewriteRule[] = [
  [
    /, trimmed to [\d/]+" ?fat|, (all grades|choice|select|prime)(?=,|$)|, Aust\. marble score [\d/]+/gi,
    '',
  ],
  [/,? (separable )?lean (and|&) fat( only)?/, ''],
  [/,? (separable )?lean only/, ', lean'],
  [/(composite of )?separable fat/, 'fat only'],
  [
    /variety meats and by-products|, imported|, domestic(ated)?(?=,)|, all classes|, retail parts/g,
    '',
  ],
  [
    /composite of (trimmed )?(retail )?cuts|composite of trimmed leg.*spareribs|retail cuts/,
    'mixed cuts',
  ],
  [
    /, broilers?( or fryers)?|,? from whole( bird)?|, young duckling|, White Pekin|, fryer-roasters/g,
    '',
  ],
  [/^(Pork|Lamb|Veal|Beef|Fish, tuna)(.*?), fresh(?=,)/, '$1$2'],
  [/^(Beef|Lamb|Veal), (New Zealand|Australian)(.*)/, '$1$3 ($2)'],
  [/^(Beef|Lamb|Pork), (grass-fed|Wagyu|frozen|enhanced), ([^,]+)/, '$1, $3, $2'],
  [/with added solution|(?<=^Pork.*)enhanced/, 'brined'],
  [/skinless, boneless, meat only|meat only/, 'skinless'],
  [/meat and skin and giblets and neck/, 'with skin and giblets'],
  [/meat and skin/, 'with skin'],
  [/dark meat, (drumstick|thigh)/, '$1'],
  [/, America's Beef Roast|,? lip[ -](on|off)|, original seasoning|, full cut|,? crumbles/g, ''],
  [/\d+% lean( meat)? ?[/,] ?(?=\d)/, ''],
  [/fried, batter/, 'fried in batter'],
  [/fried, flour/, 'fried in flour'],
  [/^Chicken, (stewing|roasting)/, '$1 chicken'],
  [/shortribs/, 'short ribs'],
  [/(steak|chop)\/(rack )?(roast|steak)|(roast)\/filet/, '$1$4'],
  [/^Beef composite/, 'Beef, mixed cuts'],
  [/1" steak/, 'steak'],
  [/ \((chop|roast|steak)s\)/, ' $1'],
  [/, link\/patty/, ''],
  [/^Pork, cured, (ham|bacon|salt pork)/, '$1'],
  [/^ham( --| and) water (added|product)/, 'ham, water added'],
  [/^Game meat, deer/, 'Venison'],
  [/^(Game meat|Fish|Crustaceans|Mollusks), /, ''],
  [/^flatfish \(flounder and sole species\)/, 'Sole or flounder'],
  [/^(Beef|Pork|Lamb|Veal|Chicken|Turkey|bison|Venison|elk|Emu|Ostrich), ground/i, 'Ground $1'],
  // A retail cut identifies its primal cut.
  [
    /^(Beef|Pork), (?:short loin|loin|round|rib), (?=[^,]*(?:loin|round|rib|porterhouse|t-bone))/,
    '$1, ',
  ],
  [/(?<!lean), (steak|roast|chop)(?=,)/, ' $1'],
  [/^(Beef|Pork|Lamb|Veal), (?!cured|mixed|fat only|lean|raw|cooked)/, '$1 '],
  [
    /^(Chicken|Turkey|Duck|Goose), (breast|thigh|drumstick|wing|leg|back|neck|liver|heart|gizzard|giblets|feet|nuggets)/,
    '$1 $2',
  ],
];
