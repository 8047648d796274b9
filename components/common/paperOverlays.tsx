import type { ComponentProps } from 'react';
import { Dialog, Snackbar } from 'react-native-paper';

import { colors } from '@/constants/theme';

const overlayTheme = {
  dark: true,
  colors: {
    backdrop: colors.scrim,
    inverseSurface: colors.track,
    elevation: { level3: colors.card },
  },
};

export function PaperDialog(props: ComponentProps<typeof Dialog>) {
  return <Dialog theme={overlayTheme} {...props} />;
}

export function PaperSnackbar(props: ComponentProps<typeof Snackbar>) {
  return <Snackbar theme={overlayTheme} {...props} />;
}
