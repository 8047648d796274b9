import { applyRules } from '../rewriteRules';
import { BASE_NAME_RULES } from './baseNameRules';
import { MEAT_RULES } from './meatRules';
import { REMOVAL_RULES, WORDING_RULES } from './wordingRules';

const NAME_RULES = [...REMOVAL_RULES, ...MEAT_RULES, ...WORDING_RULES, ...BASE_NAME_RULES];

const PROPER_NOUNS =
  /\b(alaska( native)?|american|apache|arizona|asian|atlantic|australian|boston|california|canadian|chinese|denver|dutch|english|european|florida|french(?! fri)|german|greek|greenland|hawaii(an)?|hopi|italian|japanese|klamath|mexican|navajo|new (england|york|zealand)|(northern )?plains indians|pacific|polish|shoshone bannock|spanish|swiss|vienna)\b/g;

/** Rewrites an SR28 description as a name that a cook would say. */
export function formatName(description: string): string {
  const segments = applyRules(description, NAME_RULES).toLowerCase().split(', ');
  const name = [...new Set(segments)]
    .join(', ')
    .replace(PROPER_NOUNS, (noun) => noun.split(' ').map(capitalizeText).join(' '))
    .replace(/(?<=vitamin )[a-e]\b/g, capitalizeText);
  return capitalizeText(name);
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
