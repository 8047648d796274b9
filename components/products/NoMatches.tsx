import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { strings } from '@/constants/i18n';

type NoMatchesProps = { query: string; onAddManually: (knownFields: { name: string }) => void };

export function NoMatches({ query, onAddManually }: NoMatchesProps) {
  const { title, message, action } = strings.products.noMatches;
  const name = query.trim();
  return (
    <EmptyState icon="search-outline" title={title} message={message}>
      <Button label={action(name)} variant="secondary" onPress={() => onAddManually({ name })} />
    </EmptyState>
  );
}
