import { ActionRow } from '@/components/common/ActionRow';
import { Button } from '@/components/common/Button';
import { LoadingState } from '@/components/common/LoadingState';
import { Notice } from '@/components/common/Notice';
import { strings } from '@/constants/i18n';
import type { OnlineSearch } from '@/hooks/useOnlineSearch';

import { DataCredit } from './DataCredit';
import { NoMatches } from './NoMatches';

type OnlineSearchStatusProps = {
  query: string;
  search: OnlineSearch;
  isLocalResultEmpty: boolean;
  onAddManually: (knownFields: { name: string }) => void;
};

/** Follows the search results with the state of the online search, or with "No matches". */
export function OnlineSearchStatus({
  query,
  search,
  isLocalResultEmpty,
  onAddManually,
}: OnlineSearchStatusProps) {
  const { status, products, requestSearch } = search;
  const text = strings.products.onlineSearch;

  if (status === 'loading') return <LoadingState label={text.loading} />;
  if (status === 'manualOnly' || status === 'rateLimited') {
    const subtitle = status === 'rateLimited' ? text.rateLimited : text.hint;
    return (
      <ActionRow
        isStandalone
        icon="globe-outline"
        title={text.action}
        subtitle={subtitle}
        onPress={requestSearch}
      />
    );
  }
  if (products.length > 0) return <DataCredit source="online" />;
  if (isLocalResultEmpty) return <NoMatches query={query} onAddManually={onAddManually} />;
  if (status !== 'success') return null;

  const name = query.trim();
  return (
    <Notice icon="globe-outline" message={text.noMatches}>
      <Button
        label={strings.products.noMatches.action(name)}
        variant="secondary"
        onPress={() => onAddManually({ name })}
      />
    </Notice>
  );
}
