import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ButtonRow, ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import type { Option } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import type { Settings } from '@/lib/settings';
import { useAppDispatch, useSetting } from '@/store/hooks';
import { updateSettings } from '@/store/slices/settings';

interface SettingOptionRowProps<Key extends keyof Settings> {
  settingKey: Key;
  icon: LucideIcon;
  label: string;
  options: readonly Option<Settings[Key]>[];
}

/** Shows one setting's value and opens a sheet of its `options`. */
export function SettingOptionRow<Key extends keyof Settings>({
  settingKey,
  icon,
  label,
  options,
}: SettingOptionRowProps<Key>): ReactNode {
  const dispatch = useAppDispatch();
  const value = useSetting(settingKey);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectOption(option: Option<Settings[Key]>): void {
    dispatch(updateSettings({ [settingKey]: option.value }));
    setIsOpen(false);
  }

  return (
    <>
      <ButtonRow
        icon={icon}
        label={label}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            <ListSection>
              {options.map((option) => (
                <Touchable
                  key={option.label}
                  role="radio"
                  aria-checked={option === selectedOption}
                  onPress={() => selectOption(option)}
                >
                  <ListRow label={option.label}>
                    {option === selectedOption && <Icon icon={Check} color="primary" />}
                  </ListRow>
                </Touchable>
              ))}
            </ListSection>
          </View>
        </Sheet>
      )}
    </>
  );
}
