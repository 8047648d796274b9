import { Button } from '@/components/common/Button';
import { Column, Row } from '@/components/common/Flex';
import { IconButton } from '@/components/common/IconButton';
import { SearchField } from '@/components/common/SearchField';
import { BottomBar } from '@/components/layout/BottomBar';
import { PinnedBar } from '@/components/layout/PinnedBar';
import { strings } from '@/constants/i18n';
import { useFocusRequest } from '@/hooks/useFocusRequest';
import { useBasicFoodSearch, useSavedProductSearch } from '@/hooks/useFoodSearch';
import { useIsViewportShort } from '@/hooks/useIsViewportShort';
import { useOnlineSearch } from '@/hooks/useOnlineSearch';

import { BasicFoodsStatus } from './BasicFoodsStatus';
import type { FoodHandlers } from './foodHandlers';
import { FoodList, type FoodSection } from './FoodList';
import { OfflineNotice } from './OfflineNotice';
import { OnlineSearchStatus } from './OnlineSearchStatus';

type FoodPickerSearchProps = {
  query: string;
  handlers: FoodHandlers;
  onChangeQuery: (query: string) => void;
  onScan: () => void;
};

const COLLAPSED_ROW_COUNT = 5;

export function FoodPickerSearch({
  query,
  handlers,
  onChangeQuery,
  onScan,
}: FoodPickerSearchProps) {
  const searchRef = useFocusRequest(0);
  const isViewportShort = useIsViewportShort();
  const hasQuery = query.trim() !== '';
  const saved = useSavedProductSearch(query);
  const basic = useBasicFoodSearch(query);
  const isLocalResultEmpty = hasQuery && saved.isEmpty && basic.isEmpty;
  const online = useOnlineSearch(query, isLocalResultEmpty);
  const text = strings.products;

  const listedUsdaNumbers = saved.foods
    .slice(0, COLLAPSED_ROW_COUNT)
    .map(({ usdaNumber }) => usdaNumber);
  const sections: FoodSection[] = [
    {
      source: 'saved',
      title: hasQuery ? text.saved : text.recent,
      foods: saved.foods,
      collapsedRowCount: COLLAPSED_ROW_COUNT,
    },
    {
      source: 'basic',
      title: text.basic,
      foods: basic.foods.filter(({ usdaNumber }) => !listedUsdaNumbers.includes(usdaNumber)),
      collapsedRowCount: hasQuery ? COLLAPSED_ROW_COUNT : undefined,
    },
    { source: 'online', title: text.online, foods: online.products },
  ];

  return (
    <>
      <PinnedBar>
        <Row gap="xs">
          <Column isFlexible>
            <SearchField
              ref={searchRef}
              label={text.search}
              value={query}
              onChangeText={onChangeQuery}
              onSubmitEditing={online.requestSearch}
            />
          </Column>
          <IconButton icon="barcode-outline" label={text.scan} isFilled onPress={onScan} />
        </Row>
      </PinnedBar>
      <FoodList
        query={query}
        sections={sections}
        handlers={handlers}
        header={null}
        footer={
          <>
            <BasicFoodsStatus />
            {online.failure && (
              <OfflineNotice
                title={text.onlineSearch.offlineInPicker}
                failure={online.failure}
                onRetry={online.requestSearch}
              />
            )}
            <OnlineSearchStatus
              query={query}
              search={online}
              isLocalResultEmpty={isLocalResultEmpty}
              onAddManually={handlers.onAddManually}
            />
          </>
        }
      />
      {!isViewportShort && (
        <BottomBar>
          <Button
            label={text.addManually}
            icon="add"
            variant="secondary"
            onPress={() => handlers.onAddManually({ name: query.trim() })}
          />
        </BottomBar>
      )}
    </>
  );
}
