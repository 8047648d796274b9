import { EntryScreen } from '@/components/journal/EntryScreen';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { useRouteRecord } from '@/hooks/useRouteRecord';

export default function EntryRoute() {
  const entry = useRouteRecord('entries');
  return entry ? (
    <EntryScreen key={entry.id} storedEntry={entry} />
  ) : (
    <NotFoundScreen tab="journal" />
  );
}
