import { StyleSheet } from 'react-native';

import { colors, sizes, space, type Tone } from '@/constants/theme';

import { AppText } from './AppText';
import { cardSurfaceStyle } from './Card';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';

type ActionRowProps = TouchableProps & {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  /** Draws its own card surface, for use outside a Card. */
  isStandalone?: boolean;
};

export function ActionRow({ icon, title, subtitle, tone, isStandalone, ...props }: ActionRowProps) {
  return (
    <Touchable style={[styles.row, isStandalone && [cardSurfaceStyle, styles.padded]]} {...props}>
      <IconTile icon={icon} tone={tone} />
      <Column isFlexible>
        <AppText variant="label">{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textFaint">
            {subtitle}
          </AppText>
        )}
      </Column>
      <Icon name="chevron-forward" color={colors.textFaint} size={sizes.iconSmall} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  padded: { padding: space.sm },
});
