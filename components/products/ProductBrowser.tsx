import { router } from 'expo-router';
import { useState } from 'react';

import { ActionRow } from '@/components/common/ActionRow';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Column } from '@/components/common/Flex';
import { SearchField } from '@/components/common/SearchField';
import { strings } from '@/constants/i18n';
import { useBasicFoodSearch, useSavedProductSearch } from '@/hooks/useFoodSearch';
import { useOnlineSearch } from '@/hooks/useOnlineSearch';

import { BasicFoodsStatus } from './BasicFoodsStatus';
import { DataCredit } from './DataCredit';
import { createRouteHandlers } from './foodHandlers';
import { FoodList, type FoodSection } from './FoodList';
import { FoodSegments, type FoodSegment } from './FoodSegments';
import { NoMatches } from './NoMatches';
import { OfflineNotice } from './OfflineNotice';
import { OnlineSearchStatus } from './OnlineSearchStatus';
import { ProductsHeading } from './ProductsHeading';

const COLLAPSED_ROW_COUNT = 8;
const handlers = createRouteHandlers((href) => router.navigate(href));

export function ProductBrowser() {
  const [query, setQuery] = useState('');
  const [segment, setSegment] = useState<FoodSegment>('saved');
  const hasQuery = query.trim() !== '';
  // The hidden list is not searched, except to offer basic foods when no product matches.
  const saved = useSavedProductSearch(segment === 'saved' ? query : '');
  const basic = useBasicFoodSearch(segment === 'basic' || saved.foods.length === 0 ? query : '');
  const online = useOnlineSearch(segment === 'saved' ? query : '', true);
  const text = strings.products;
  const collapsedRowCount = hasQuery ? COLLAPSED_ROW_COUNT : undefined;
  const showBasicFoods = () => setSegment('basic');

  const savedSections: FoodSection[] = [
    {
      source: 'saved',
      title: text.savedCount(saved.foods.length),
      foods: saved.foods,
      collapsedRowCount,
    },
    { source: 'online', title: text.online, foods: online.products },
  ];
  const basicSections: FoodSection[] = [
    {
      source: 'basic',
      title: hasQuery ? text.matchCount(basic.foods.length) : text.everyday,
      foods: basic.foods,
      collapsedRowCount,
    },
  ];

  const header = (
    <Column gap="xs">
      <ProductsHeading />
      <SearchField
        label={text.search}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={online.requestSearch}
      />
      <FoodSegments query={query} value={segment} onChange={setSegment} />
      {online.failure && (
        <OfflineNotice
          title={text.onlineSearch.offline}
          failure={online.failure}
          onRetry={online.requestSearch}
        />
      )}
      {segment === 'saved' && hasQuery && saved.foods.length === 0 && basic.foods.length > 0 && (
        <ActionRow
          isStandalone
          icon="leaf-outline"
          title={text.basicMatches(basic.foods.length)}
          subtitle={text.basicMatchesHint}
          onPress={showBasicFoods}
        />
      )}
    </Column>
  );
  const savedFooter = hasQuery ? (
    <OnlineSearchStatus
      query={query}
      search={online}
      isLocalResultEmpty={saved.isEmpty && basic.isEmpty}
      onAddManually={handlers.onAddManually}
    />
  ) : (
    saved.foods.length === 0 && (
      <EmptyState icon="nutrition-outline" title={text.empty.title} message={text.empty.message}>
        <Button label={text.empty.action} variant="secondary" onPress={showBasicFoods} />
      </EmptyState>
    )
  );
  const basicFooter = (
    <>
      <BasicFoodsStatus />
      {basic.foods.length > 0 && <DataCredit source="basic" />}
      {hasQuery && basic.isEmpty && (
        <NoMatches query={query} onAddManually={handlers.onAddManually} />
      )}
    </>
  );

  return (
    <FoodList
      query={query}
      sections={segment === 'saved' ? savedSections : basicSections}
      header={header}
      footer={<>{segment === 'saved' ? savedFooter : basicFooter}</>}
      handlers={handlers}
    />
  );
}
