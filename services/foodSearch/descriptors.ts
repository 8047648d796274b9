const DESCRIPTORS = new Set(
  [
    // Size and origin.
    'baby large medium mini small organic wild free range ripe homemade natural original plain',
    // Cut.
    'boneless skinless chopped chunks crushed diced fillet fillets grated ground halves pieces',
    'shredded slice sliced slices whole',
    // Preparation.
    'raw uncooked fresh frozen dry dried canned tinned smoked toasted salted unsalted unsweetened',
    'cooked baked boiled fried grilled poached roast roasted steamed',
    // Variant.
    'crunchy smooth extra firm lean light low full fat mild mature',
    // Package units.
    'g kg l lb ml oz pack',
  ].flatMap((line) => line.split(' ')),
);

/** Whether `term` describes a food without saying which food it is. */
export function isDescriptor(term: string): boolean {
  return DESCRIPTORS.has(term);
}
