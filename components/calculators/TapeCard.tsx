import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { TapeFigure } from '@/components/charts/TapeFigure';
import { Card } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Flex';
import { strings } from '@/constants/i18n';
import { getMeasurementSite } from '@/constants/i18n/fieldMessages';
import type { CircumferenceKey } from '@/domain/measurements';
import { SEXES, type Sex } from '@/domain/profile';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';

type TapeCardProps<Key extends CircumferenceKey> = {
  sex: Sex | null;
  siteKeys: readonly Key[];
  renderField: (key: Key, fieldProps: { hint: string; onFocus: () => void }) => ReactNode;
};

const FIGURE_WIDTHS = {
  regular: { single: 104, pair: 68 },
  compact: { single: 80, pair: 50 },
};

/** Circumference fields beside a figure that shows the tape position of the focused field. */
export function TapeCard<Key extends CircumferenceKey>({
  sex,
  siteKeys,
  renderField,
}: TapeCardProps<Key>) {
  const [focusedKey, setFocusedKey] = useState<Key | null>(null);
  const { isCompact } = useLayoutMetrics();
  const activeKey = siteKeys.find((key) => key === focusedKey) ?? null;
  const activeIndex = activeKey === null ? 0 : siteKeys.indexOf(activeKey);
  const figureWidth = FIGURE_WIDTHS[isCompact ? 'compact' : 'regular'][sex ? 'single' : 'pair'];

  return (
    <Card title={strings.measurements.tapeTitle} subtitle={strings.measurements.tapeTip}>
      <Row gap="md" align="stretch">
        <Column>
          {/* The spacers keep the figure beside the focused field in a long form. */}
          <View style={{ flex: activeIndex }} />
          <Row gap="hair">
            {(sex ? [sex] : SEXES).map((figureSex) => (
              <TapeFigure
                key={figureSex}
                sex={figureSex}
                siteKeys={siteKeys}
                activeKey={activeKey}
                width={figureWidth}
              />
            ))}
          </Row>
          <View style={{ flex: siteKeys.length - 1 - activeIndex }} />
        </Column>
        <Column gap="md" isFlexible>
          {siteKeys.map((key) => (
            <View key={key}>
              {renderField(key, {
                hint: getMeasurementSite(key, sex),
                onFocus: () => setFocusedKey(key),
              })}
            </View>
          ))}
        </Column>
      </Row>
    </Card>
  );
}
