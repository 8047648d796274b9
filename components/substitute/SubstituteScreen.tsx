import type { Href } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { Deferred } from '@/components/common/Deferred';
import { ResultCard } from '@/components/common/ResultCard';
import { InnerScreen } from '@/components/layout/InnerScreen';
import { PinnedBar } from '@/components/layout/PinnedBar';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { FoodPicker } from '@/components/products/FoodPicker';
import { SelectionCredits } from '@/components/products/SelectionCredits';
import { strings } from '@/constants/i18n';
import { sizes } from '@/constants/theme';
import type { FoodSelection } from '@/domain/food';
import type { FoodPair } from '@/domain/substitution';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import { useScrollReset } from '@/hooks/useScrollReset';
import type { SwapForm } from '@/hooks/useSwapForm';

import { SwapAdvice } from './SwapAdvice';
import { SwapComparison } from './SwapComparison';
import { SwapFields } from './SwapFields';
import { SwapStarters } from './SwapStarters';
import { SwapSuggestions } from './SwapSuggestions';
import { SwapSummary } from './SwapSummary';

type SubstituteScreenProps = {
  form: SwapForm;
  parentHref: Href;
  footer?: ReactNode;
  /** Shown above the comparison. */
  children?: ReactNode;
};

export function SubstituteScreen({ form, parentHref, footer, children }: SubstituteScreenProps) {
  const [pickerSide, setPickerSide] = useState<keyof FoodPair | null>(null);
  const { scrollRef, scrollToTop } = useScrollReset();
  const { isCompact } = useLayoutMetrics();
  const { original, replacement, grams, basis } = form;

  function selectFood(side: keyof FoodPair, selection: FoodSelection) {
    if (side === 'original') form.setOriginal(selection);
    else form.setReplacement(selection);
    setPickerSide(null);
    scrollToTop();
  }

  return (
    <InnerScreen title={strings.substitute.title} parentHref={parentHref}>
      <PinnedBar>
        <ResultCard minHeight={isCompact ? sizes.resultCard : sizes.tallResultCard}>
          <SwapSummary form={form} />
        </ResultCard>
      </PinnedBar>
      <ScrollContent ref={scrollRef}>
        <SwapFields form={form} onOpenPicker={setPickerSide} />
        <Deferred>
          <SwapAdvice form={form} />
          {children}
          <SwapComparison form={form} />
          {!original && !pickerSide && (
            <SwapStarters onPick={(selection) => selectFood('original', selection)} />
          )}
          {original && !replacement && grams !== null && (
            <SwapSuggestions
              original={original}
              grams={grams}
              basis={basis}
              onPick={(selection) => selectFood('replacement', selection)}
            />
          )}
          {original && replacement && (
            <Button
              label={strings.substitute.showSuggestions}
              variant="text"
              onPress={() => form.setReplacement(null)}
            />
          )}
          <SelectionCredits
            selections={[original, replacement].filter((selection) => selection !== null)}
          />
        </Deferred>
      </ScrollContent>
      {footer}
      {pickerSide && (
        <FoodPicker
          title={strings.substitute.pickerTitles[pickerSide]}
          onPick={(selection) => selectFood(pickerSide, selection)}
          onClose={() => setPickerSide(null)}
        />
      )}
    </InnerScreen>
  );
}
