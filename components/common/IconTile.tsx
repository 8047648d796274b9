import { StyleSheet, View } from 'react-native';

import { radii, sizes, tones, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';

type IconTileProps = { icon: IconName; tone?: Tone };

export function IconTile({ icon, tone = 'accent' }: IconTileProps) {
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} color={tones[tone].foreground} size={sizes.iconLarge} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
