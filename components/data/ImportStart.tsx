import { StyleSheet } from 'react-native';

import { strings } from '@/constants/i18n';
import { colors } from '@/constants/theme';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Column, Row } from '../common/Flex';
import { Icon } from '../common/Icon';
import { BottomBar } from '../layout/BottomBar';
import { ScrollContent } from '../layout/ScrollContent';

type ImportStartProps = { errorMessage?: string; onChooseFile: () => void };

export function ImportStart({ errorMessage, onChooseFile }: ImportStartProps) {
  const { start, failedTitle, chooseFile } = strings.data.import;
  return (
    <>
      <ScrollContent tabIndex={0}>
        {errorMessage !== undefined ? (
          <Column role="alert" aria-live="polite" style={styles.failure}>
            <EmptyState
              icon="alert-outline"
              title={failedTitle}
              message={`${errorMessage} ${strings.data.nothingChanged}`}
            />
          </Column>
        ) : (
          <>
            <EmptyState icon="download-outline" title={start.title} message={start.message} />
            <Card>
              {start.tips.map((tip) => (
                <Row key={tip}>
                  <Icon name="checkmark-circle-outline" color={colors.good} />
                  <Column isFlexible>
                    <AppText variant="caption" color="textSoft">
                      {tip}
                    </AppText>
                  </Column>
                </Row>
              ))}
            </Card>
          </>
        )}
      </ScrollContent>
      <BottomBar>
        <Button label={chooseFile} icon="document-outline" onPress={onChooseFile} />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({ failure: { flexGrow: 1 } });
