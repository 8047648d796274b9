import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Row } from './Flex';

type ButtonAction = { label: string; onPress: () => void };

type ButtonPairProps = { secondary: ButtonAction | null; primary: ButtonAction };

export function ButtonPair({ secondary, primary }: ButtonPairProps) {
  return (
    <Row gap="xs" align="stretch">
      {secondary && <Button {...secondary} variant="secondary" style={styles.button} />}
      <Button {...primary} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
