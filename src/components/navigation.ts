import { router } from 'expo-router';

import type { LocalDate } from '@/lib/date/localDate';
import type { TimeRange } from '@/lib/date/localTime';

export function openNewBlock(date: LocalDate, range?: TimeRange): void {
  router.navigate({ pathname: '/block-editor', params: { date, ...range } });
}

export function openBlockEditor(occurrenceId: string): void {
  router.navigate({ pathname: '/block-editor', params: { occurrenceId } });
}

export function openCheckIn(occurrenceId: string): void {
  router.navigate({ pathname: '/check-in/[occurrenceId]', params: { occurrenceId } });
}

export function openCheckInDetail(checkInId: string): void {
  router.navigate({ pathname: '/check-in-detail/[checkInId]', params: { checkInId } });
}

/** Goes to the previous screen, or to the Timetable when a link opened this screen first. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
