import { AppText } from '@/components/common/AppText';
import { strings } from '@/constants/i18n';

export function Disclaimer() {
  return (
    <AppText variant="caption" color="textFaint" isCentered>
      {strings.common.disclaimer}
    </AppText>
  );
}
