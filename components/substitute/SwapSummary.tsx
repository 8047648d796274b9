import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Column, Row } from '@/components/common/Flex';
import { Quantity } from '@/components/common/Quantity';
import { ResultMessage } from '@/components/common/ResultMessage';
import { strings } from '@/constants/i18n';
import { formatGrouped } from '@/constants/i18n/format';
import { space } from '@/constants/theme';
import { LIMITS } from '@/domain/limits';
import { findBasisError } from '@/domain/substitution';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import type { SwapForm } from '@/hooks/useSwapForm';

import { formatReplacementGrams } from './formatReplacementGrams';

type SwapSummaryProps = { form: SwapForm };

const text = strings.substitute;

function getPrompt({ original, replacement }: SwapForm): string {
  if (original === null) return text.prompts.original;
  return replacement === null ? text.prompts.replacement : text.prompts.amount;
}

export function SwapSummary({ form }: SwapSummaryProps) {
  const { pair, basis, substitution, hasDeletedProduct } = form;
  const { isCompact } = useLayoutMetrics();
  useAnnouncement(substitution ? formatReplacementGrams(substitution) : undefined);
  const basisError = pair && findBasisError(pair, basis);

  if (hasDeletedProduct)
    return <ResultMessage icon="trash-outline" tone="caution" title={text.productDeleted} />;
  if (basisError)
    return (
      <ResultMessage
        icon="alert-circle-outline"
        tone="caution"
        title={text.basisErrors[basisError](basis)}
      />
    );
  if (pair === null || substitution === null)
    return <ResultMessage icon="swap-horizontal" message={getPrompt(form)} />;

  const { replacementGrams, rangeStatus } = substitution;
  return (
    <Column>
      <Row gap="xs" isSpread>
        {rangeStatus === 'belowMinimum' ? (
          <AppText variant="heading">{text.belowOneGram}</AppText>
        ) : (
          <Column>
            <Quantity
              variant={isCompact ? 'title' : 'hero'}
              value={formatGrouped(replacementGrams)}
              unit={strings.nutrients.gramUnit}
            />
          </Column>
        )}
        {rangeStatus === 'aboveMaximum' ? (
          <Badge label={text.pastLimit(LIMITS.grams.max)} tone="caution" />
        ) : (
          <Badge label={text.sameBasis(basis)} tone="accent" />
        )}
      </Row>
      <AppText variant="label" numberOfLines={1}>
        {pair.replacement.name}
      </AppText>
      <AppText variant="caption" color="textSoft" numberOfLines={1} style={styles.original}>
        {text.insteadOf(pair.original.name)}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ original: { paddingBottom: space.xxs } });
