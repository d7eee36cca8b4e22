import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { ColorPicker } from '@/components/ColorPicker';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { formatTimeRange } from '@/lib/date/format';
import type { ScheduledBlock } from '@/lib/schedule/types';
import { useSetting } from '@/store/hooks';

import type { FieldGroupProps } from '../types';

/** The task and times that a done block keeps, and the colour, which can still change. */
export function DoneBlockFields({
  block,
  input,
  onChange,
}: FieldGroupProps & { block: ScheduledBlock }): ReactNode {
  const timeText = formatTimeRange(block, useSetting('clockFormat'));

  return (
    <>
      <ListSection>
        <ListRow icon={CircleCheck} label={block.taskName} description={timeText} />
      </ListSection>
      <ColorPicker value={input.color ?? block.color} onChange={(color) => onChange({ color })} />
    </>
  );
}
