import { Button } from '@/components/common/Button';
import { LoadingState } from '@/components/common/LoadingState';
import { Notice } from '@/components/common/Notice';
import { OfflineNotice } from '@/components/products/OfflineNotice';
import { strings } from '@/constants/i18n';
import { hasValidCheckDigit } from '@/domain/barcode';
import type { BarcodeLookupState } from '@/hooks/useBarcodeLookup';

type BarcodeLookupStatusProps = BarcodeLookupState & {
  onRetry: () => void;
  onAddManually: () => void;
};

export function BarcodeLookupStatus({
  barcode,
  status,
  onRetry,
  onAddManually,
}: BarcodeLookupStatusProps) {
  const { scanner, onlineSearch, addManually } = strings.products;
  const addButton = <Button label={addManually} variant="secondary" onPress={onAddManually} />;

  if (status === 'loading') return <LoadingState label={scanner.lookingUp} />;
  if (status === 'rateLimited')
    return (
      <Notice tone="caution" message={onlineSearch.rateLimited}>
        {addButton}
      </Notice>
    );
  if (status === 'notFound') {
    const message = hasValidCheckDigit(barcode)
      ? scanner.notFoundMessage
      : scanner.checkDigitMessage;
    return (
      <Notice tone="accent" icon="barcode-outline" title={scanner.notFound} message={message}>
        {addButton}
      </Notice>
    );
  }
  return (
    <OfflineNotice title={onlineSearch.offline} failure={status} onRetry={onRetry}>
      {addButton}
    </OfflineNotice>
  );
}
