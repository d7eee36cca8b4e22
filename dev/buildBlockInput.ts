import type { BlockInput } from '@/lib/schedule/blockInput';

export function buildBlockInput(overrides: Partial<BlockInput> = {}): BlockInput {
  return {
    taskName: 'Study',
    color: null,
    kind: 'task',
    date: '2027-02-01',
    startMin: 540,
    endMin: 600,
    blockApps: false,
    recurrence: 'none',
    weekdays: [],
    endDate: null,
    ...overrides,
  };
}
