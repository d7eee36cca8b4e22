import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch, useServices } from './hooks';
import { refreshApp, resumeApp } from './refreshApp';

/** Refreshes on each minute tick and on each return to the foreground. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();
  const { clock } = useServices();

  useEffect(
    () => clock.subscribeToMinuteTicks(() => void dispatch(refreshApp())),
    [clock, dispatch],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void dispatch(resumeApp());
    });
    return () => subscription.remove();
  }, [dispatch]);
}
