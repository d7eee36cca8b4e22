import type { LocalDate } from '@/lib/date/localDate';
import type { ScheduledBlock } from '@/lib/schedule/types';

export interface TimetableDay {
  date: LocalDate;
  blocks: ScheduledBlock[];
  isLoaded: boolean;
  isToday: boolean;
  isPast: boolean;
  isDayOff: boolean;
}

export interface DaySheetProps {
  day: TimetableDay;
  onClose: () => void;
}
