import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Clock from 'lucide-react-native/icons/clock';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';

import { ListSection } from '@/components/ListSection';

import { SettingOptionRow } from './SettingOptionRow';

const WEEK_START_OPTIONS = [
  { value: 1, label: 'Monday' },
  { value: 0, label: 'Sunday' },
] as const;

const CLOCK_FORMAT_OPTIONS = [
  { value: '24h', label: '24-hour' },
  { value: '12h', label: '12-hour' },
] as const;

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function DisplaySection(): ReactNode {
  return (
    <ListSection title="Display">
      <SettingOptionRow
        settingKey="weekStart"
        icon={CalendarRange}
        label="Week starts on"
        options={WEEK_START_OPTIONS}
      />
      <SettingOptionRow
        settingKey="clockFormat"
        icon={Clock}
        label="Clock"
        options={CLOCK_FORMAT_OPTIONS}
      />
      <SettingOptionRow
        settingKey="appearance"
        icon={SunMoon}
        label="Appearance"
        options={APPEARANCE_OPTIONS}
      />
    </ListSection>
  );
}
