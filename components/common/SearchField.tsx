import { StyleSheet, View } from 'react-native';

import { strings } from '@/constants/i18n';
import { colors, space } from '@/constants/theme';
import { MAX_TEXT_LENGTH } from '@/domain/limits';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputWell, type InputWellProps } from './InputWell';

type SearchFieldProps = InputWellProps & { value: string; onChangeText: (text: string) => void };

export function SearchField(inputProps: SearchFieldProps) {
  const { label, value, onChangeText } = inputProps;
  const clearButton = (
    <IconButton icon="close-circle" label={strings.common.clear} onPress={() => onChangeText('')} />
  );
  return (
    <InputWell
      placeholder={label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_TEXT_LENGTH.name}
      leading={
        <View style={styles.icon}>
          <Icon name="search-outline" color={colors.textFaint} />
        </View>
      }
      trailing={value !== '' && clearButton}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({ icon: { paddingLeft: space.sm } });
