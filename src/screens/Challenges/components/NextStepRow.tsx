import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import type { NextStep } from '@/lib/challenges/nextStep';
import type { LocalDate } from '@/lib/date/localDate';

import { useNextStepAction } from '../hooks/useNextStepAction';

interface NextStepRowProps {
  step: NextStep;
  date: LocalDate;
  text: string;
}

export function NextStepRow({ step, date, text }: NextStepRowProps): ReactNode {
  const action = useNextStepAction(step, date);

  return (
    <View style={styles.row}>
      <Text variant="caption" style={styles.text}>
        {text}
      </Text>
      <Button variant="secondary" isCompact {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  text: { flexBasis: 100, flexGrow: 1, minWidth: 0 },
});
