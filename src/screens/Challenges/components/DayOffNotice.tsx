import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useToday } from '@/store/hooks';

import { useNextStepAction } from '../hooks/useNextStepAction';

/** Replaces the next steps of all three cards, which are equal on a day off. */
export function DayOffNotice(): ReactNode {
  const action = useNextStepAction({ type: 'unreachable' }, useToday());

  return (
    <Card style={styles.card}>
      <ListRow
        icon={TreePalm}
        label="Today is a day off"
        description="Your streaks hold, and challenges can wait."
      />
      <Button variant="secondary" isCompact {...action} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 4, paddingTop: 6 } });
