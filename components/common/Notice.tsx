import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, space, tones } from '@/constants/theme';

import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';

const DEFAULT_ICONS = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  caution: 'alert-circle-outline',
  danger: 'warning-outline',
} as const;

type NoticeProps = {
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Action buttons. */
  children?: ReactNode;
};

export function Notice({ tone = 'neutral', icon, title, message, children }: NoticeProps) {
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      align="start"
      style={[styles.notice, { backgroundColor: tones[tone].background }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={tones[tone].foreground} />
      <Column gap="hair" isFlexible>
        {title !== undefined && <AppText variant="label">{title}</AppText>}
        {message !== undefined && (
          <AppText variant="caption" color="textSoft">
            {message}
          </AppText>
        )}
        {Children.toArray(children).length > 0 && (
          <Row gap="xs" isWrapping style={styles.actions}>
            {children}
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.sm, borderRadius: radii.sm },
  actions: { marginTop: space.xs },
});
