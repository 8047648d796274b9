import { EntryScreen } from '@/components/journal/EntryScreen';

export default function NewEntryRoute() {
  return <EntryScreen />;
}
