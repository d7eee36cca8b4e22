import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { navigateBack } from '@/components/navigation';
import { RecyclingList } from '@/components/RecyclingList';
import { useBottomInset } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { useKeyboardHeight } from '@/components/useKeyboardHeight';
import { formatCount, toCaseFoldedKey } from '@/lib/text';
import type { InstalledApp } from '@/services/Blocker';
import { useAppDispatch, useSetting } from '@/store/hooks';
import { updateSettings } from '@/store/slices/settings';
import { createStyleHook, GUTTER } from '@/theme';

import { AppRow } from './AppRow';

const FOOTER_PADDING = 12;

function filterAppsByLabel(apps: readonly InstalledApp[], searchText: string): InstalledApp[] {
  const searchKey = toCaseFoldedKey(searchText);
  return apps.filter((app) => toCaseFoldedKey(app.label).includes(searchKey));
}

/** A searchable list of `apps` that saves each change at once. */
export function AppSelector({ apps }: { apps: InstalledApp[] }): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const storedTokens = useSetting('blockedAppTokens');
  // The order follows the selection at mount, so that a row does not move when it is toggled.
  const [initialTokens] = useState(storedTokens);
  const [searchText, setSearchText] = useState('');
  const paddingBottom = Math.max(useBottomInset(), useKeyboardHeight() + FOOTER_PADDING);

  const sortedApps = sortBy(apps, (app) => !initialTokens.includes(app.token));
  // An uninstalled app has no row to deselect, so its token is dropped with the next change.
  const tokens = storedTokens.filter((token) => apps.some((app) => app.token === token));

  function toggleApp(token: string): void {
    dispatch(updateSettings({ blockedAppTokens: xor(tokens, [token]) }));
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label="Search apps" value={searchText} onChangeText={setSearchText} />
      </View>
      <RecyclingList
        data={filterAppsByLabel(sortedApps, searchText)}
        renderItem={({ item }) => (
          <AppRow app={item} isSelected={tokens.includes(item.token)} onToggle={toggleApp} />
        )}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title="No app matches"
            message="Check the spelling. Calls, settings and your home screen can’t be blocked."
            action={{
              label: 'Show all apps',
              variant: 'secondary',
              onPress: () => setSearchText(''),
            }}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
      <View style={[styles.footer, { paddingBottom }]}>
        <Text accessibilityLiveRegion="polite" variant="bodyMedium" style={styles.count}>
          {tokens.length === 0 ? 'No apps chosen' : `${formatCount(tokens.length, 'app')} chosen`}
        </Text>
        <Button label="Done" onPress={navigateBack} style={styles.doneButton} />
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  search: { paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 12 },
  list: { paddingHorizontal: GUTTER },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingTop: FOOTER_PADDING,
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
  },
  count: { flex: 1, paddingLeft: 4 },
  doneButton: { minWidth: 132 },
}));
