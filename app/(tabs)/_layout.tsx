import { TabList, Tabs, TabTrigger, type UseTabsOptions } from 'expo-router/ui';
import { StyleSheet } from 'react-native';

import { PreloadingTabSlot } from '@/components/layout/PreloadingTabSlot';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { StoreLoadBoundary } from '@/components/layout/StoreLoadBoundary';
import { TabButton } from '@/components/layout/TabButton';
import { UnreadableRecordsAlert } from '@/components/layout/UnreadableRecordsAlert';
import { WriteFailureAlert } from '@/components/layout/WriteFailureAlert';
import { TAB_NAMES, TABS } from '@/constants/tabs';
import { sizes, space } from '@/constants/theme';

const TAB_OPTIONS: UseTabsOptions = {
  screenLayout: ({ route, children }) => (
    <StoreLoadBoundary allowsPartialData={route.name === 'index'}>{children}</StoreLoadBoundary>
  ),
};

export default function TabsLayout() {
  return (
    <ScreenFrame>
      <Tabs options={TAB_OPTIONS} style={styles.fill}>
        <TabList role="tablist" style={styles.tabList}>
          {TAB_NAMES.map((tab) => (
            <TabTrigger key={tab} name={tab} href={TABS[tab].href} asChild>
              <TabButton tab={tab} />
            </TabTrigger>
          ))}
        </TabList>
        <WriteFailureAlert />
        <UnreadableRecordsAlert />
        <PreloadingTabSlot style={styles.fill} />
      </Tabs>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, flexShrink: 1 },
  tabList: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentMaxWidth + 2 * space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
});
