import { StyleSheet } from 'react-native';

import { strings } from '@/constants/i18n';
import { radii, space } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';
import type { Toast } from '@/hooks/useToast';

import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Flex';
import { usePaperOverlays } from './usePaperOverlays';

type ToastBarProps = Toast & { onTimeout: () => void };

const MESSAGE_DURATION_MS = 2500;
const UNDO_DURATION_MS = 8000;

export function ToastBar({ message, onUndo, onTimeout }: ToastBarProps) {
  const overlays = usePaperOverlays().value;
  const { columnStyle } = useLayoutMetrics();
  useAnnouncement(message);
  if (overlays === null) return null;

  return (
    <overlays.PaperSnackbar
      visible
      role="status"
      duration={onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS}
      onDismiss={onTimeout}
      wrapperStyle={columnStyle}
      style={styles.snackbar}
      contentStyle={styles.content}
    >
      <Row>
        <AppText variant="label" numberOfLines={2} style={styles.message}>
          {message}
        </AppText>
        {onUndo && <Button label={strings.common.undo} variant="text" onPress={onUndo} />}
      </Row>
    </overlays.PaperSnackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { alignItems: 'center', marginHorizontal: 0, borderRadius: radii.sm },
  content: { marginVertical: space.xxs, marginRight: space.xxs },
  message: { flex: 1 },
});
