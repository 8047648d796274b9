import { AppText } from './AppText';

type FieldErrorProps = { message: string };

export function FieldError({ message }: FieldErrorProps) {
  return (
    <AppText role="alert" aria-live="polite" variant="caption" color="dangerLight">
      {message}
    </AppText>
  );
}
