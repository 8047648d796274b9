import { Link } from 'expo-router';
import { StyleSheet } from 'react-native';

import { strings } from '@/constants/i18n';
import { DATA_SOURCE_URLS } from '@/constants/links';
import { colors, sizes, textStyles } from '@/constants/theme';

type DataCreditProps = { source: keyof typeof DATA_SOURCE_URLS };

export function DataCredit({ source }: DataCreditProps) {
  return (
    <Link href={DATA_SOURCE_URLS[source]} target="_blank" style={styles.link}>
      {strings.products.credits[source]}
    </Link>
  );
}

const styles = StyleSheet.create({
  link: {
    ...textStyles.caption,
    paddingVertical: (sizes.touchTarget - textStyles.caption.lineHeight) / 2,
    color: colors.accentLight,
    textAlign: 'center',
    textDecorationLine: 'underline',
  },
});
