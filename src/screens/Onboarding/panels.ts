import { CheckInIllustration } from './components/CheckInIllustration';
import { MendIllustration } from './components/MendIllustration';
import type { PanelContent } from './components/Panel';
import { ReminderIllustration } from './components/ReminderIllustration';
import { TimetableIllustration } from './components/TimetableIllustration';

export const INTRODUCTION_PANELS: PanelContent[] = [
  {
    title: 'Shape your day, block by block',
    message:
      'Drag on the timetable to make time for what matters. Set it to repeat, and the days ahead fill themselves in.',
    Illustration: TimetableIllustration,
  },
  {
    title: 'Show up, and take a photo',
    message:
      'When a block starts, check in with a photo and a few words. They stay on this phone, just for you.',
    Illustration: CheckInIllustration,
  },
  {
    title: 'A missed day mends in gold',
    message:
      'Miss once, come back the next day, and your streak carries on with a seam of gold to show for it.',
    Illustration: MendIllustration,
  },
];

export const REMINDER_PANEL: PanelContent = {
  title: 'A nudge when it’s time to start',
  message:
    'Goldseam can remind you as each task begins, so checking in is one tap away. You can also decide later.',
  Illustration: ReminderIllustration,
};
