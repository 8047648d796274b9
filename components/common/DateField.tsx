import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';

import { strings } from '@/constants/i18n';
import { formatLongDate } from '@/constants/i18n/format';
import { space } from '@/constants/theme';
import { toIsoDate, toLocalDate, type IsoDate } from '@/domain/dates';

import { AppText } from './AppText';
import { ConfirmDialog } from './ConfirmDialog';
import { FieldFrame, getWellStyle, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

export type DateFieldProps = FieldFrameProps & {
  /** An IsoDate, "" when empty, or other text when the typed date is incomplete. */
  value: string;
  minDate: IsoDate;
  maxDate: IsoDate;
  /** Where the picker opens while `value` is empty. Defaults to `maxDate`. */
  initialPickerDate?: IsoDate;
  isClearable?: boolean;
  submitCount: number;
  onChange: (value: string) => void;
};

export function DateField({
  value,
  minDate,
  maxDate,
  initialPickerDate = maxDate,
  isClearable,
  onChange,
  ...frameProps
}: DateFieldProps) {
  const [spinnerDate, setSpinnerDate] = useState<Date | null>(null);
  const { label, error } = frameProps;
  const displayText = value === '' ? strings.common.chooseDate : formatLongDate(value);
  // Without minimumDate, Android blocks every date before 1970.
  const bounds = { minimumDate: toLocalDate(minDate), maximumDate: toLocalDate(maxDate) };

  function selectDate(date: Date) {
    setSpinnerDate(null);
    onChange(toIsoDate(date));
  }

  function openPicker() {
    Keyboard.dismiss();
    const date = toLocalDate(value || initialPickerDate);
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...bounds,
        value: date,
        onValueChange: (_event, selectedDate) => selectDate(selectedDate),
      });
    } else {
      setSpinnerDate(date);
    }
  }

  return (
    <FieldFrame {...frameProps}>
      <View style={getWellStyle(false, error !== undefined)}>
        <Touchable
          aria-label={`${label}, ${displayText}`}
          onPress={openPicker}
          style={styles.value}
        >
          <Icon name="calendar-outline" />
          <AppText variant="input" color={value === '' ? 'textFaint' : 'text'} style={styles.text}>
            {displayText}
          </AppText>
        </Touchable>
        {isClearable && value !== '' && (
          <IconButton
            icon="close-circle"
            label={strings.common.clearField(label)}
            onPress={() => onChange('')}
          />
        )}
      </View>
      {spinnerDate !== null && (
        <ConfirmDialog
          title={label}
          confirmLabel={strings.common.done}
          onConfirm={() => selectDate(spinnerDate)}
          onCancel={() => setSpinnerDate(null)}
        >
          <DateTimePicker
            {...bounds}
            value={spinnerDate}
            display="spinner"
            themeVariant="dark"
            style={styles.spinner}
            onValueChange={(_event, selectedDate) => setSpinnerDate(selectedDate)}
          />
        </ConfirmDialog>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
  text: { flexShrink: 1 },
  spinner: { alignSelf: 'center' },
});
