const PLURAL_SUFFIXES = [
  ['', 's'],
  ['o', 'oes'],
  // An incomplete plural: "potatoe".
  ['o', 'oe'],
  ['ch', 'ches'],
  ['sh', 'shes'],
  ['x', 'xes'],
  ['i', 'ies'],
  ['y', 'ies'],
  ['f', 'ves'],
] as const;

const MIN_SINGULAR_LENGTH = 3;

const SYNONYM_GROUPS = [
  ['arugula', 'rocket'],
  ['beet', 'beetroot'],
  ['barbecue', 'bbq'],
  ['broth', 'stock'],
  ['canned', 'tinned'],
  ['chili', 'chilli', 'chile'],
  ['doughnut', 'donut'],
  ['dry', 'dried'],
  ['eggplant', 'aubergine'],
  ['fillet', 'filet'],
  ['flavor', 'flavour'],
  ['lasagna', 'lasagne'],
  ['omelet', 'omelette'],
  ['pita', 'pitta'],
  ['rutabaga', 'swede'],
  ['shrimp', 'prawn'],
  ['skim', 'skimmed'],
  ['soy', 'soya'],
  ['yogurt', 'yoghurt'],
  ['zucchini', 'courgette'],
];

// One direction only: "cooked" finds "boiled", but "boiled" does not find "fried".
const IMPLIED_TERMS = new Map([
  ['cooked', ['boiled', 'roasted', 'baked', 'grilled', 'braised', 'steamed', 'fried', 'stewed']],
  ['boiled', ['cooked']],
  ['steamed', ['cooked', 'boiled']],
  ['baked', ['cooked', 'roasted']],
  ['grilled', ['cooked', 'roasted']],
  ['uncooked', ['raw', 'dry']],
  ['raw', ['uncooked', 'dry']],
  ['fresh', ['raw']],
  ['mince', ['ground']],
  ['minced', ['ground']],
  ['zest', ['peel']],
  ['wholemeal', ['whole']],
  ['coke', ['cola']],
]);

/** The term with its possible singular and plural forms. Some of them are not real words. */
function getInflections(term: string): string[] {
  const inflections = [term];
  for (const [singularSuffix, pluralSuffix] of PLURAL_SUFFIXES) {
    if (term.length >= MIN_SINGULAR_LENGTH && term.endsWith(singularSuffix)) {
      inflections.push(term.slice(0, term.length - singularSuffix.length) + pluralSuffix);
    }
    if (term.endsWith(pluralSuffix)) {
      const singular = term.slice(0, -pluralSuffix.length) + singularSuffix;
      if (singular.length >= MIN_SINGULAR_LENGTH) inflections.push(singular);
    }
  }
  return inflections;
}

/** The terms that mean the same as `term`: itself, its inflections and its synonyms. */
export function getEquivalentTerms(term: string): string[] {
  const inflections = getInflections(term);
  const synonyms = SYNONYM_GROUPS.find((group) =>
    group.some((synonym) => inflections.includes(synonym)),
  );
  return synonyms ? [term, ...synonyms.flatMap(getInflections)] : inflections;
}

/** The terms that satisfy a query for `term` without meaning the same. */
export function getImpliedTerms(term: string): string[] {
  return IMPLIED_TERMS.get(term) ?? [];
}
