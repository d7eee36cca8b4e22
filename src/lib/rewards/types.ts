import type { LocalDate } from '@/lib/date/localDate';

export const BOX_INDEXES = [0, 1, 2] as const;

export type BoxIndex = (typeof BOX_INDEXES)[number];

export interface RewardPick {
  date: LocalDate;
  boxIndex: BoxIndex;
  itemId: string;
  pickedAt: string;
}

export interface OwnedItem {
  itemId: string;
  count: number;
  firstObtainedAt: string;
}
