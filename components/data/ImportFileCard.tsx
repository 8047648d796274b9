import { StyleSheet } from 'react-native';

import { strings } from '@/constants/i18n';
import { formatList } from '@/constants/i18n/format';
import type { ColumnRoles } from '@/domain/journalCsv/types';
import type { CsvFile } from '@/hooks/data/useCsvFile';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column, Row } from '../common/Flex';
import { IconTile } from '../common/IconTile';
import { Notice } from '../common/Notice';

type ImportFileCardProps = {
  file: CsvFile;
  roles: ColumnRoles;
  onChangeColumns: () => void;
  onChooseFile: () => void;
};

export function ImportFileCard({
  file,
  roles,
  onChangeColumns,
  onChooseFile,
}: ImportFileCardProps) {
  const text = strings.data.import;
  const { columns, rows, secondHeaderLineNumber } = file.table;
  const ignoredNames = columns.flatMap(({ name, sample }, index) =>
    roles[index] || sample === '' ? [] : name || text.columns.unnamed(index + 1),
  );

  return (
    <Card>
      <Row>
        <IconTile icon="document-text-outline" />
        <Column isFlexible>
          <AppText variant="label" numberOfLines={2}>
            {file.name}
          </AppText>
          <AppText variant="caption" color="textFaint">
            {text.fileSummary(rows.length)}
          </AppText>
        </Column>
      </Row>
      {ignoredNames.length > 0 && (
        <Notice message={text.columns.leftOut(formatList(ignoredNames))} />
      )}
      {secondHeaderLineNumber !== null && (
        <Notice message={text.preview.secondTable(secondHeaderLineNumber)} />
      )}
      <Row gap="xs" isWrapping>
        <Button
          label={text.columns.change}
          variant="secondary"
          style={styles.button}
          onPress={onChangeColumns}
        />
        <Button
          label={text.chooseFile}
          variant="secondary"
          style={styles.button}
          onPress={onChooseFile}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
