import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '@/constants/theme';

import { AppText } from '../common/AppText';
import { Column, Row } from '../common/Flex';
import { Quantity } from '../common/Quantity';

type ProgressBarProps = { label: string; fraction: number };

export function ProgressBar({ label, fraction }: ProgressBarProps) {
  const percent = Math.round(fraction * 100);
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      gap="xs"
    >
      <Row isSpread>
        <AppText variant="caption" color="textSoft">
          {label}
        </AppText>
        <Quantity variant="captionBold" value={String(percent)} unit="%" />
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: sizes.bar, borderRadius: radii.pill, backgroundColor: colors.accent },
});
