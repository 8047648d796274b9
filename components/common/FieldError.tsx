import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';

type FieldErrorProps = { message: string };

export function FieldError({ message }: FieldErrorProps) {
  useAnnouncement(message);
  return (
    <View aria-live="polite">
      <AppText role="alert" variant="caption" color="dangerLight">
        {message}
      </AppText>
    </View>
  );
}
