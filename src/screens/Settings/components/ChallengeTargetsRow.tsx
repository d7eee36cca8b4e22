import Gift from 'lucide-react-native/icons/gift';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ButtonRow, ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { Sheet } from '@/components/Sheet';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';
import { formatTime } from '@/lib/date/format';
import { EARLY_CUTOFF_MIN_LIMITS, FILL_DAY_TARGET_HOURS_LIMITS } from '@/lib/settings';
import { useAppDispatch, useSetting } from '@/store/hooks';
import { updateSettings } from '@/store/slices/settings';

export function ChallengeTargetsRow(): ReactNode {
  const dispatch = useAppDispatch();
  const targetHours = useSetting('fillDayTargetHours');
  const cutoffMin = useSetting('earlyCutoffMin');
  const cutoffText = formatTime(cutoffMin, useSetting('clockFormat'));
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ButtonRow
        icon={Gift}
        label="Challenge targets"
        value={`${targetHours} h · ${cutoffText}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title="Challenge targets" onClose={() => setIsOpen(false)}>
          <ScrollView contentContainerStyle={styles.content}>
            <ListSection>
              <ListRow label="Hours to fill">
                <Stepper
                  label="Hours to fill"
                  value={targetHours}
                  valueText={`${targetHours} h`}
                  limits={FILL_DAY_TARGET_HOURS_LIMITS}
                  onChange={(fillDayTargetHours) =>
                    dispatch(updateSettings({ fillDayTargetHours }))
                  }
                />
              </ListRow>
              <ListRow label="Early cut-off">
                <Stepper
                  label="Early cut-off"
                  value={cutoffMin}
                  valueText={cutoffText}
                  limits={EARLY_CUTOFF_MIN_LIMITS}
                  onChange={(earlyCutoffMin) => dispatch(updateSettings({ earlyCutoffMin }))}
                />
              </ListRow>
            </ListSection>
            <Text variant="caption" color="onSurfaceVariant" isCentered>
              How many hours of tasks fill your day, and the time before which an early task ends.
              Changes apply from tomorrow.
            </Text>
          </ScrollView>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: 12 } });
