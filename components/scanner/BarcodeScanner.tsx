import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { TextField } from '@/components/common/TextField';
import { BottomBar } from '@/components/layout/BottomBar';
import { PinnedBar } from '@/components/layout/PinnedBar';
import { ScrollContent } from '@/components/layout/ScrollContent';
import type { FoodHandlers } from '@/components/products/foodHandlers';
import { strings } from '@/constants/i18n';
import { isScannableBarcode } from '@/domain/barcode';
import { useBarcodeLookup } from '@/hooks/useBarcodeLookup';

import { BarcodeLookupStatus } from './BarcodeLookupStatus';
import { CameraPanel } from './CameraPanel';

export type BarcodeScannerProps = { handlers: Omit<FoodHandlers, 'onPickBasic'> };

export function BarcodeScanner({ handlers }: BarcodeScannerProps) {
  const { state, lookUpBarcode } = useBarcodeLookup(handlers);
  const [barcodeText, setBarcodeText] = useState('');
  const [submitCount, setSubmitCount] = useState(0);
  const scannedCodesRef = useRef(new Set<string>());
  const { scanner, form } = strings.products;

  function submitTypedCode() {
    setSubmitCount(submitCount + 1);
    if (!isScannableBarcode(barcodeText)) return;
    Keyboard.dismiss();
    void lookUpBarcode(barcodeText);
  }

  // The camera reports a code in every frame that shows it.
  function submitScannedCode(code: string) {
    if (scannedCodesRef.current.has(code) || !isScannableBarcode(code)) return;
    scannedCodesRef.current.add(code);
    setBarcodeText(code);
    void lookUpBarcode(code);
  }

  return (
    <>
      {state && (
        <PinnedBar>
          <BarcodeLookupStatus
            {...state}
            onRetry={() => lookUpBarcode(state.barcode)}
            onAddManually={() => handlers.onAddManually({ barcode: state.barcode })}
          />
        </PinnedBar>
      )}
      <ScrollContent>
        <CameraPanel onScan={submitScannedCode} />
        <Card>
          <TextField
            label={form.barcode}
            hint={scanner.barcodeHint}
            value={barcodeText}
            isNumeric
            inputMode="numeric"
            error={isScannableBarcode(barcodeText) ? undefined : scanner.barcodeInvalid}
            submitCount={submitCount}
            onChangeText={setBarcodeText}
            onSubmitEditing={submitTypedCode}
          />
        </Card>
      </ScrollContent>
      <BottomBar>
        <Button label={scanner.lookUp} icon="search-outline" onPress={submitTypedCode} />
      </BottomBar>
    </>
  );
}
