import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { LARGE_FONT_SCALE } from '@/theme';

function openJournal(): void {
  router.navigate('/journal');
}

export function JournalButton(): ReactNode {
  const { fontScale } = useWindowDimensions();
  if (fontScale >= LARGE_FONT_SCALE) {
    return <IconButton label="Journal" icon={BookOpen} variant="tonal" onPress={openJournal} />;
  }
  return (
    <Button label="Journal" icon={BookOpen} variant="secondary" isCompact onPress={openJournal} />
  );
}
