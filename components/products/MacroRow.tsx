import { Fragment } from 'react';

import { AppText } from '@/components/common/AppText';
import { strings } from '@/constants/i18n';
import { formatNutrient } from '@/constants/i18n/format';
import type { ColorName } from '@/constants/theme';
import { MACROS, type Macro } from '@/domain/nutrients';

type MacroRowProps = { grams: Record<Macro, number> };

const INITIAL_COLORS: Record<Macro, ColorName> = {
  protein: 'proteinLight',
  carbs: 'carbsLight',
  fat: 'fat',
};
const EN_SPACE = '\u2002';
const NO_BREAK_SPACE = '\u00A0';

export function describeMacros(grams: Record<Macro, number>): string {
  return MACROS.map(
    (macro) => `${strings.nutrients.names[macro]} ${formatNutrient(macro, grams[macro])}`,
  ).join(', ');
}

export function MacroRow({ grams }: MacroRowProps) {
  return (
    <AppText variant="caption" color="textSoft">
      {MACROS.map((macro, index) => (
        <Fragment key={macro}>
          {index > 0 && EN_SPACE}
          <AppText variant="captionBold" color={INITIAL_COLORS[macro]}>
            {strings.nutrients.initials[macro]}
          </AppText>
          {` ${formatNutrient(macro, grams[macro])}`.replaceAll(' ', NO_BREAK_SPACE)}
        </Fragment>
      ))}
    </AppText>
  );
}
