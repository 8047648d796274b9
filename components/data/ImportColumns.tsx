import { strings } from '@/constants/i18n';
import { assignRole, hasRequiredRoles } from '@/domain/journalCsv/columnRoles';
import type { ColumnRoles, CsvColumn } from '@/domain/journalCsv/types';

import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/Flex';
import { BottomBar } from '../layout/BottomBar';
import { ScrollContent } from '../layout/ScrollContent';
import { ColumnRolePicker } from './ColumnRolePicker';

type ImportColumnsProps = {
  columns: readonly CsvColumn[];
  roles: ColumnRoles;
  onChange: (roles: ColumnRoles) => void;
  onConfirm: () => void;
  onChooseFile: () => void;
};

export function ImportColumns(props: ImportColumnsProps) {
  const { columns, roles, onChange, onConfirm, onChooseFile } = props;
  const { title, message, unnamed, confirm } = strings.data.import.columns;
  return (
    <>
      <ScrollContent>
        <Card title={title} subtitle={message}>
          <Column gap="xs">
            {columns.map(({ name, sample }, index) => (
              <ColumnRolePicker
                key={index}
                name={name || unnamed(index + 1)}
                sample={sample}
                value={roles[index] ?? null}
                onChange={(role) => onChange(assignRole(roles, index, role))}
              />
            ))}
          </Column>
        </Card>
        <Button label={strings.data.import.chooseFile} variant="text" onPress={onChooseFile} />
      </ScrollContent>
      <BottomBar>
        <Button label={confirm} disabled={!hasRequiredRoles(roles)} onPress={onConfirm} />
      </BottomBar>
    </>
  );
}
