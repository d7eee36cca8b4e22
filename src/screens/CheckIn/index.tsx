import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useDiscardGuard } from '@/components/useDiscardGuard';
import { canCheckIn } from '@/lib/schedule/status';
import { cleanText } from '@/lib/text';
import { useGetScheduledBlockQuery } from '@/store/endpoints/schedule';
import { useNow } from '@/store/hooks';

import { CheckInForm } from './components/CheckInForm';
import { UnavailableState } from './components/UnavailableState';
import { useDraft } from './hooks/useDraft';

function CheckInContent({ occurrenceId }: { occurrenceId: string }): ReactNode {
  const now = useNow();
  const blockQuery = useGetScheduledBlockQuery(occurrenceId);
  const [draft, updateDraft] = useDraft(occurrenceId);
  const hasChanges = draft.photoUri !== null || cleanText(draft.reflection) !== '';
  const { discardDialog, disableGuard } = useDiscardGuard(hasChanges);
  const block = blockQuery.data;

  // A form with changes stays when the window closes, and when its own save makes the block done.
  if (!hasChanges) {
    if (block === undefined) return <QueryFallback query={blockQuery} />;
    if (!block || !canCheckIn(block, now)) {
      return (
        <ScrollView contentContainerStyle={styles.state}>
          <UnavailableState block={block} />
        </ScrollView>
      );
    }
  }

  return (
    <>
      <CheckInForm block={block} draft={draft} onChange={updateDraft} onSaved={disableGuard} />
      {discardDialog}
    </>
  );
}

export function CheckInScreen(): ReactNode {
  const { occurrenceId } = useLocalSearchParams<{ occurrenceId: string }>();

  return (
    <Screen>
      <StackHeader title="Check in" exitButton="close" />
      <CheckInContent key={occurrenceId} occurrenceId={occurrenceId} />
    </Screen>
  );
}

const styles = StyleSheet.create({ state: { flexGrow: 1 } });
