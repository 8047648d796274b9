import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Flex';
import { IconButton } from '@/components/common/IconButton';
import { strings } from '@/constants/i18n';
import { space } from '@/constants/theme';

import { PinnedBar } from './PinnedBar';
import { WriteFailureAlert } from './WriteFailureAlert';

type ScreenHeaderProps = { title: string; action?: ReactNode; onBack: () => void };

export function ScreenHeader({ title, action, onBack }: ScreenHeaderProps) {
  return (
    <>
      <PinnedBar style={styles.header}>
        <Row>
          <IconButton icon="arrow-back" label={strings.common.back} isFilled onPress={onBack} />
          <AppText variant="heading" headingLevel={1} numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          {action}
        </Row>
      </PinnedBar>
      <WriteFailureAlert />
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: space.xs }, title: { flex: 1 } });
