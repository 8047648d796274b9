import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { colors } from '@/constants/theme';

/** A decorative tape edge. Each dash of a thick dashed line is one tick. */
export function TapeTicks() {
  return (
    <View aria-hidden>
      <Svg width="100%" height={12} stroke={colors.figure}>
        <Line x2="100%" y1={9} y2={9} strokeWidth={6} strokeDasharray="1 7" />
        <Line x2="100%" y1={6} y2={6} strokeWidth={12} strokeDasharray="1 39" />
      </Svg>
    </View>
  );
}
