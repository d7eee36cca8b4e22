import { router } from 'expo-router';

/** Goes to the previous screen, or to the Timetable when a link opened this screen first. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
