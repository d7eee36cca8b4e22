import { useAppSelector } from './hooks';

/** Returns the lock that is in force, or null while the chosen apps are unlocked. */
export function useAppLock(): { unlockTimeText: string } | null {
  return useAppSelector(({ blocker: { status } }) => (status.state === 'locked' ? status : null));
}
