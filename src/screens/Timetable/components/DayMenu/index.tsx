import ClockArrowDown from 'lucide-react-native/icons/clock-arrow-down';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ButtonRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { Sheet } from '@/components/Sheet';
import { formatDate } from '@/lib/date/format';
import { isRemainingBlock } from '@/lib/schedule/shift';
import { useNow } from '@/store/hooks';

import type { DaySheetProps, TimetableDay } from '../../types';
import { CopyDaySheet } from './CopyDaySheet';
import { DaysOffSheet } from './DaysOffSheet';
import { RunningLateSheet } from './RunningLateSheet';

type SheetName = 'menu' | 'runningLate' | 'copyDay' | 'daysOff';

function MenuSheet({
  day,
  onClose,
  onSelect,
}: DaySheetProps & { onSelect: (name: SheetName) => void }): ReactNode {
  const now = useNow();
  const hasBlocks = day.blocks.length > 0;
  const hasRemainingBlocks = day.blocks.some((block) => isRemainingBlock(block, now));

  return (
    <Sheet title={formatDate(day.date, 'long')} onClose={onClose}>
      <ScrollView>
        <ListSection>
          {day.isToday && (
            <ButtonRow
              icon={ClockArrowDown}
              label="Running late"
              description={
                hasRemainingBlocks ? 'Move the rest of today later' : 'No blocks are left today'
              }
              disabled={!hasRemainingBlocks}
              onPress={() => onSelect('runningLate')}
            />
          )}
          <ButtonRow
            icon={Copy}
            label="Copy day"
            description={hasBlocks ? 'Use this plan on other days' : 'This day has no blocks'}
            disabled={!hasBlocks}
            onPress={() => onSelect('copyDay')}
          />
          <ButtonRow
            icon={TreePalm}
            label="Days off"
            description="Clear some days and keep your streaks"
            onPress={() => onSelect('daysOff')}
          />
        </ListSection>
      </ScrollView>
    </Sheet>
  );
}

export function DayMenu({ day }: { day: TimetableDay }): ReactNode {
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const sheetProps = { day, onClose: () => setSheetName(null) };

  return (
    <>
      <IconButton icon={Ellipsis} label="Day menu" onPress={() => setSheetName('menu')} />
      {sheetName === 'menu' && <MenuSheet {...sheetProps} onSelect={setSheetName} />}
      {sheetName === 'runningLate' && <RunningLateSheet {...sheetProps} />}
      {sheetName === 'copyDay' && <CopyDaySheet {...sheetProps} />}
      {sheetName === 'daysOff' && <DaysOffSheet {...sheetProps} />}
    </>
  );
}
