import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, space } from '@/constants/theme';

import { AppText } from './AppText';
import { Quantity } from './Quantity';

type QuantityTileProps = {
  label: string;
  value: string;
  unit?: string;
  children?: ReactNode;
};

export function QuantityTile({ label, value, unit, children }: QuantityTileProps) {
  return (
    <View style={styles.tile}>
      <AppText variant="caption" color="textSoft">
        {label}
      </AppText>
      <Quantity value={value} unit={unit} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: space.hair,
    padding: space.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.well,
  },
});
