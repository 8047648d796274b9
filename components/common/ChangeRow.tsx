import { StyleSheet } from 'react-native';

import { strings } from '@/constants/i18n';

import { AppText } from './AppText';
import { Row } from './Flex';

type ChangeRowProps = { label: string; before: string; after: string };

export function ChangeRow({ label, before, after }: ChangeRowProps) {
  return (
    <Row gap="xs" isWrapping>
      <AppText color="textSoft" style={styles.label}>
        {label}
      </AppText>
      <AppText color="textFaint">
        {strings.common.changeFrom(before)}
        <AppText variant="label">{after}</AppText>
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ label: { flexGrow: 1 } });
