import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, space } from '@/constants/theme';

import { AppText } from './AppText';
import { Row } from './Flex';

type LoadingStateProps = { label: string };

export function LoadingState({ label }: LoadingStateProps) {
  return (
    <Row style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.accentLight} />
      <AppText role="status" variant="caption" color="textSoft">
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'center', padding: space.lg } });
