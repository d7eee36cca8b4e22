import { type BlockInput, NEW_BLOCK_DEFAULTS } from '@/lib/schedule/blockInput';

export function buildBlockInput(overrides: Partial<BlockInput> = {}): BlockInput {
  const sampleValues = { taskName: 'Study', date: '2027-02-01', startMin: 540, endMin: 600 };
  return { ...NEW_BLOCK_DEFAULTS, ...sampleValues, ...overrides };
}
