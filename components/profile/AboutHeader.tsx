import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BrandMark } from '@/components/common/BrandMark';
import { strings } from '@/constants/i18n';
import { sizes, space } from '@/constants/theme';
import { getAppVersion } from '@/services/appVersion';

export function AboutHeader() {
  return (
    <View style={styles.header}>
      <BrandMark size={2 * sizes.mainAction} />
      <AppText variant="title">{strings.common.appName}</AppText>
      <AppText variant="caption" color="textSoft">
        {strings.about.version(getAppVersion())}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ header: { alignItems: 'center', paddingBottom: space.sm } });
