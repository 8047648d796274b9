import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, sizes, space } from '@/constants/theme';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';

import { AppText } from './AppText';

type CardProps = ViewProps & { title?: string; subtitle?: string };

export function Card({ title, subtitle, style, children, ...viewProps }: CardProps) {
  const { cardPadding } = useLayoutMetrics();
  return (
    <View style={[cardSurfaceStyle, styles.card, { padding: cardPadding }, style]} {...viewProps}>
      {title !== undefined && (
        <View>
          <AppText variant="subheading" headingLevel={2}>
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textFaint">
              {subtitle}
            </AppText>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: sizes.border,
    borderRadius: radii.md,
  },
  card: { gap: space.md, borderRadius: radii.lg },
});

export const cardSurfaceStyle = styles.surface;
