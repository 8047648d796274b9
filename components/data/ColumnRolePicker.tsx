import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { strings } from '@/constants/i18n';
import { UNKNOWN_VALUE } from '@/constants/i18n/format';
import { colors, radii, sizes, space } from '@/constants/theme';
import { COLUMN_ROLES, type ColumnRole } from '@/domain/journalCsv/types';

import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Chip } from '../common/Chip';
import { ConfirmDialog } from '../common/ConfirmDialog';
import { Column, Row } from '../common/Flex';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

type ColumnRolePickerProps = {
  name: string;
  sample: string;
  value: ColumnRole | null;
  onChange: (role: ColumnRole | null) => void;
};

export function ColumnRolePicker({ name, sample, value, onChange }: ColumnRolePickerProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { question, example, roles: roleLabels } = strings.data.import.columns;
  const closeDialog = () => setIsOpen(false);

  function selectRole(role: ColumnRole | null) {
    closeDialog();
    onChange(role);
  }

  return (
    <>
      <Touchable style={styles.row} onPress={() => setIsOpen(true)}>
        <Column isFlexible>
          <AppText variant="label" numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSoft" numberOfLines={1}>
            {sample || UNKNOWN_VALUE}
          </AppText>
        </Column>
        <Badge label={roleLabels[value ?? 'none']} tone={value ? 'accent' : 'neutral'} />
        <Icon name="chevron-down" size={sizes.iconSmall} />
      </Touchable>
      {isOpen && (
        <ConfirmDialog
          title={question(name)}
          message={example(sample)}
          confirmLabel={strings.common.close}
          cancelLabel={null}
          onConfirm={closeDialog}
          onCancel={closeDialog}
        >
          <Row role="radiogroup" aria-label={name} gap="xs" isWrapping>
            {[...COLUMN_ROLES, null].map((role) => (
              <Chip
                key={role ?? 'none'}
                label={roleLabels[role ?? 'none']}
                isSelected={role === value}
                onPress={() => selectRole(role)}
              />
            ))}
          </Row>
        </ConfirmDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radii.sm,
    backgroundColor: colors.well,
  },
});
