import type { Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLayoutMetrics } from '@/hooks/useLayoutMetrics';

import { AppText } from './AppText';
import { Column, Row } from './Flex';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

type ResultMessageProps = { icon: IconName; tone?: Tone; title?: string; message?: string };

/** The content of a ResultCard that has no number to show. */
export function ResultMessage({ icon, tone, title, message }: ResultMessageProps) {
  const { isCompact } = useLayoutMetrics();
  useAnnouncement(title);
  return (
    <Row>
      {!(isCompact && title && message) && <IconTile icon={icon} tone={tone} />}
      <Column isFlexible>
        {title !== undefined && (
          <AppText variant="label" color={tone === 'caution' ? 'caution' : 'text'}>
            {title}
          </AppText>
        )}
        {message !== undefined && (
          <AppText variant={title ? 'caption' : 'body'} color="textSoft">
            {message}
          </AppText>
        )}
      </Column>
    </Row>
  );
}
