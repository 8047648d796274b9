import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, space } from '@/constants/theme';

import { AppText } from './AppText';
import { FieldError } from './FieldError';

export type FieldFrameProps = {
  label: string;
  /** Hides the visible label. The control keeps it as its accessible name. */
  isLabelHidden?: boolean;
  /** A short remark beside the label, such as "optional" or where the value came from. */
  annotation?: string;
  hint?: string;
  /** Shown under the control while there is no error. */
  warning?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
};

export function FieldFrame({
  label,
  isLabelHidden,
  annotation,
  hint,
  warning,
  error,
  style,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  return (
    <View style={[styles.frame, style]}>
      {!isLabelHidden && (
        <View>
          <View style={styles.labelRow}>
            <AppText variant="label">{label}</AppText>
            {annotation !== undefined && (
              <AppText variant="caption" color="textFaint">
                {annotation}
              </AppText>
            )}
          </View>
          {hint !== undefined && (
            <AppText variant="caption" color="textSoft">
              {hint}
            </AppText>
          )}
        </View>
      )}
      {children}
      {error !== undefined && <FieldError message={error} />}
      {error === undefined && warning !== undefined && (
        <AppText variant="captionBold" color="caution">
          {warning}
        </AppText>
      )}
    </View>
  );
}

export function getWellStyle(isFocused: boolean, hasError: boolean): StyleProp<ViewStyle> {
  return [styles.well, isFocused && styles.focused, hasError && styles.invalid];
}

const styles = StyleSheet.create({
  frame: { gap: space.xs },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.xs,
  },
  well: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.field,
    borderRadius: radii.sm,
    borderWidth: sizes.focusBorder,
    borderColor: colors.transparent,
    backgroundColor: colors.well,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
