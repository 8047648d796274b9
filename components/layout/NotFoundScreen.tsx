import { router } from 'expo-router';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { strings } from '@/constants/i18n';
import { TABS, type TabName } from '@/constants/tabs';

import { BottomBar } from './BottomBar';
import { InnerScreen } from './InnerScreen';
import { ScrollContent } from './ScrollContent';

type NotFoundScreenProps = { tab: TabName };

export function NotFoundScreen({ tab }: NotFoundScreenProps) {
  const { title, heading, message, action } = strings.common.notFound;
  const { href } = TABS[tab];
  return (
    <InnerScreen title={title} parentHref={href}>
      <ScrollContent>
        <EmptyState icon="compass-outline" title={heading} message={message} />
      </ScrollContent>
      <BottomBar>
        <Button label={action(strings.common.tabs[tab])} onPress={() => router.dismissTo(href)} />
      </BottomBar>
    </InnerScreen>
  );
}
