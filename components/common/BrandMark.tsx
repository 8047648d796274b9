import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { BRAND_MARK } from '@/constants/brandMark';
import { colors } from '@/constants/theme';

type BrandMarkProps = { size: number };

export function BrandMark({ size }: BrandMarkProps) {
  const { viewBox, transform, tapePath, tapeWidth, bowlPath, detailPath, detailWidth } = BRAND_MARK;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={viewBox}>
        <G transform={transform} fill="none" strokeLinecap="round">
          <Path d={tapePath} stroke={colors.accentLight} strokeWidth={tapeWidth} />
          <Path d={bowlPath} fill={colors.accentLight} />
          <Path d={detailPath} stroke={colors.wash} strokeWidth={detailWidth} />
        </G>
      </Svg>
    </View>
  );
}
