import { StyleSheet, View } from 'react-native';

import { nutrientColors, radii, sizes } from '@/constants/theme';
import type { Nutrient } from '@/domain/nutrients';

type NutrientDotProps = { nutrient: Nutrient };

export function NutrientDot({ nutrient }: NutrientDotProps) {
  return <View style={[styles.dot, { backgroundColor: nutrientColors[nutrient] }]} />;
}

const styles = StyleSheet.create({
  dot: { width: sizes.dot, height: sizes.dot, borderRadius: radii.pill },
});
