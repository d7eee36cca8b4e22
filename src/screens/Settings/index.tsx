import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '@/components/Screen';
import { useTabBarInset } from '@/components/TabBar';
import { TabHeader } from '@/components/TabHeader';
import { GUTTER } from '@/theme';

import { DataSection } from './components/DataSection';
import { DisplaySection } from './components/DisplaySection';
import { FocusSection } from './components/FocusSection';
import { PlanningSection } from './components/PlanningSection';

export function SettingsScreen(): ReactNode {
  const paddingBottom = useTabBarInset();

  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <FocusSection />
        <PlanningSection />
        <DisplaySection />
        <DataSection />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: 20, padding: GUTTER, paddingTop: 8 } });
