import { router, useIsFocused } from 'expo-router';

import { ActionRow } from '@/components/common/ActionRow';
import { strings } from '@/constants/i18n';
import { useAppStore } from '@/store/useAppStore';

export function DraftList() {
  // Beneath the editor, following the drafts would add a render to every keystroke.
  const isFocused = useIsFocused();
  const drafts = useAppStore((state) => (isFocused ? state.drafts : null));
  const { continueDraft, draftSummary } = strings.recipes;

  return Object.values(drafts ?? {}).map(({ id, name, rows }) => (
    <ActionRow
      key={id}
      isStandalone
      icon="create-outline"
      tone="caution"
      title={continueDraft(name.trim())}
      subtitle={draftSummary(rows.length)}
      onPress={() => router.navigate(`/recipes/${id}`)}
    />
  ));
}
