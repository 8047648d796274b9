import type { ReactNode } from 'react';
import { View } from 'react-native';

import { cardSurfaceStyle } from '@/components/common/Card';
import { EmptyState } from '@/components/common/EmptyState';
import { strings } from '@/constants/i18n';

type CameraMessageProps = {
  status: keyof typeof strings.products.scanner.camera;
  children?: ReactNode;
};

export function CameraMessage({ status, children }: CameraMessageProps) {
  const icon = status === 'undetermined' ? 'barcode-outline' : 'videocam-off-outline';
  return (
    <View style={cardSurfaceStyle}>
      <EmptyState icon={icon} {...strings.products.scanner.camera[status]}>
        {children}
      </EmptyState>
    </View>
  );
}
