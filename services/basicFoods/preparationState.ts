import type { PreparationState } from '@/domain/suggestions/culinaryProfile';

const RAW_PATTERN = /\b(raw|uncooked|dry)\b/i;
const COOKED_PATTERN =
  /\b(cooked|boiled|roasted|baked|grilled|braised|steamed|fried|stewed|simmered|poached|scrambled|sauteed|microwaved|browned|mashed|canned|tinned|smoked|rotisserie)\b/i;
// Implies canning: "Tuna in spring water".
const PACKING_LIQUID_PATTERN = /\bin (\w+ )?(water|brine|oil)\b/i;

/** The state that `name` specifies, or null when it specifies none. */
export function parsePreparationState(name: string): PreparationState | null {
  if (RAW_PATTERN.test(name)) return 'raw';
  return COOKED_PATTERN.test(name) || PACKING_LIQUID_PATTERN.test(name) ? 'cooked' : null;
}
