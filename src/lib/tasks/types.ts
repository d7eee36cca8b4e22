import type { BlockKind } from '@/lib/schedule/types';

export interface Task {
  id: string;
  name: string;
  /** `toCaseFoldedKey(name)`; unique. */
  nameKey: string;
  color: string;
  isGoal: boolean;
  goalPinnedAt: string | null;
  createdAt: string;
  /** When a block was last saved with this name, and that block's kind. */
  lastUsedAt: string;
  lastUsedKind: BlockKind;
}
