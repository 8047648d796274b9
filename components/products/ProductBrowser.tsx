import { router } from 'expo-router';
import { useState } from 'react';

import { ActionRow } from '@/components/common/ActionRow';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Column } from '@/components/common/Flex';
import { SearchField } from '@/components/common/SearchField';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { strings } from '@/constants/i18n';
import { useFoodSearch } from '@/hooks/useFoodSearch';
import { useOnlineSearch } from '@/hooks/useOnlineSearch';

import { BasicFoodsStatus } from './BasicFoodsStatus';
import { DataCredit } from './DataCredit';
import { createRouteHandlers } from './foodHandlers';
import { FoodList, type FoodSection } from './FoodList';
import { NoMatches } from './NoMatches';
import { OfflineNotice } from './OfflineNotice';
import { OnlineSearchStatus } from './OnlineSearchStatus';
import { ProductsHeading } from './ProductsHeading';

const SEGMENTS = ['saved', 'basic'] as const;
const COLLAPSED_ROW_COUNT = 8;
const handlers = createRouteHandlers((href) => router.navigate(href));

export function ProductBrowser() {
  const [query, setQuery] = useState('');
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('saved');
  const { hasQuery, savedProducts, basicFoods, isComplete } = useFoodSearch(query);
  const online = useOnlineSearch(segment === 'saved' ? query : '', true);
  const text = strings.products;
  const collapsedRowCount = hasQuery ? COLLAPSED_ROW_COUNT : undefined;
  const showBasicFoods = () => setSegment('basic');

  const savedSections: FoodSection[] = [
    {
      source: 'saved',
      title: text.savedCount(savedProducts.length),
      foods: savedProducts,
      collapsedRowCount,
    },
    { source: 'online', title: text.online, foods: online.products },
  ];
  const basicSections: FoodSection[] = [
    {
      source: 'basic',
      title: hasQuery ? text.matchCount(basicFoods.length) : text.everyday,
      foods: basicFoods,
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
      <SegmentedControl
        label={text.segmentGroup}
        options={SEGMENTS}
        optionLabels={{
          saved: text.saved,
          basic: hasQuery && isComplete ? text.basicWithCount(basicFoods.length) : text.basic,
        }}
        value={segment}
        onChange={setSegment}
      />
      {online.failure && (
        <OfflineNotice
          title={text.onlineSearch.offline}
          failure={online.failure}
          onRetry={online.requestSearch}
        />
      )}
      {segment === 'saved' && hasQuery && savedProducts.length === 0 && basicFoods.length > 0 && (
        <ActionRow
          isStandalone
          icon="leaf-outline"
          title={text.basicMatches(basicFoods.length)}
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
      isLocalResultEmpty={isComplete && savedProducts.length + basicFoods.length === 0}
      onAddManually={handlers.onAddManually}
    />
  ) : (
    savedProducts.length === 0 && (
      <EmptyState icon="nutrition-outline" title={text.empty.title} message={text.empty.message}>
        <Button label={text.empty.action} variant="secondary" onPress={showBasicFoods} />
      </EmptyState>
    )
  );
  const basicFooter = (
    <>
      <BasicFoodsStatus />
      {basicFoods.length > 0 && <DataCredit source="basic" />}
      {basicFoods.length === 0 && hasQuery && isComplete && (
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
