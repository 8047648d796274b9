import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';

import { AppText } from './AppText';
import { Row } from './Flex';

type SectionHeadingProps = { title: string; annotation?: string };

export function SectionHeading({ title, annotation }: SectionHeadingProps) {
  return (
    <Row isSpread isWrapping style={styles.heading}>
      <AppText variant="label" headingLevel={2}>
        {title}
      </AppText>
      {annotation !== undefined && (
        <AppText variant="caption" color="textSoft">
          {annotation}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.xs, paddingHorizontal: space.xxs },
});
