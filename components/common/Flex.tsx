import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/constants/theme';

type ColumnProps = ViewProps & {
  gap?: keyof typeof space;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
};

type RowProps = ColumnProps & {
  align?: 'center' | 'start' | 'end' | 'stretch';
  isWrapping?: boolean;
  isSpread?: boolean;
};

export function Column({ gap, isFlexible, style, ...viewProps }: ColumnProps) {
  return (
    <View style={[gap && gapStyles[gap], isFlexible && styles.flexible, style]} {...viewProps} />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  isWrapping,
  isSpread,
  style,
  ...columnProps
}: RowProps) {
  const rowStyle = [
    styles.row,
    styles[align],
    isWrapping && styles.wrap,
    isSpread && styles.spread,
  ];
  return <Column gap={gap} style={[rowStyle, style]} {...columnProps} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  center: { alignItems: 'center' },
  start: { alignItems: 'flex-start' },
  end: { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);
