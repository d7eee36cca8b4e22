import Bell from 'lucide-react-native/icons/bell';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Screen, useBottomInset } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useRequestNotificationPermissionMutation } from '@/store/endpoints/notifications';
import { useAppDispatch } from '@/store/hooks';
import { updateSettings } from '@/store/slices/settings';
import { GUTTER } from '@/theme';

import { PageDots } from './components/PageDots';
import { PanelPager } from './components/PanelPager';
import { INTRODUCTION_PANELS, REMINDER_PANEL } from './panels';

const PANELS = [...INTRODUCTION_PANELS, REMINDER_PANEL];
const REMINDER_PANEL_INDEX = INTRODUCTION_PANELS.length;

export function OnboardingScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const paddingBottom = useBottomInset();
  const [requestPermission, permissionRequest] = useRequestNotificationPermissionMutation();
  const [panelIndex, setPanelIndex] = useState(0);
  const isIntroduction = panelIndex < REMINDER_PANEL_INDEX;

  function finishOnboarding(): void {
    dispatch(updateSettings({ onboarded: true }));
  }

  async function enableReminders(): Promise<void> {
    // After a denial or a failure, the Timetable's banner offers the permission again.
    await requestPermission(undefined);
    finishOnboarding();
  }

  return (
    <Screen>
      <View style={styles.header}>
        <Text variant="titleMedium" maxFontSizeMultiplier={1.4}>
          Goldseam
        </Text>
        {isIntroduction && (
          <Button
            label="Skip"
            variant="text"
            isCompact
            onPress={() => setPanelIndex(REMINDER_PANEL_INDEX)}
          />
        )}
      </View>
      <PanelPager panels={PANELS} index={panelIndex} onIndexChange={setPanelIndex} />
      <View style={[styles.footer, { paddingBottom }]}>
        {isIntroduction ? (
          <>
            <PageDots count={INTRODUCTION_PANELS.length} selectedIndex={panelIndex} />
            <Button label="Continue" onPress={() => setPanelIndex(panelIndex + 1)} />
          </>
        ) : (
          <>
            <Button label="Not now" variant="text" onPress={finishOnboarding} />
            <Button
              label="Turn on reminders"
              icon={Bell}
              isLoading={permissionRequest.isLoading}
              onPress={() => void enableReminders()}
            />
          </>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 56,
    paddingLeft: GUTTER,
  },
  footer: { gap: 4, paddingHorizontal: GUTTER },
});
