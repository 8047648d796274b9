import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import { colors, sizes } from '@/constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; color?: string; size?: number };

export const Icon = memo(function Icon({
  name,
  color = colors.textSoft,
  size = sizes.icon,
}: IconProps) {
  return <Ionicons aria-hidden name={name} color={color} size={size} />;
});
