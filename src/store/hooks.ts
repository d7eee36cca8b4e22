import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { createContext, use } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { type LocalDate, toLocalDate } from '@/lib/date/localDate';
import type { Settings } from '@/lib/settings';
import type { Services } from '@/services';

import type { AppDispatch, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext ancestor');
  return services;
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useAppSelector((state) => state.settings[key]);
}

const selectNow = createSelector(
  (state: RootState) => state.environment.nowMs,
  (nowMs) => new Date(nowMs),
  { memoize: lruMemoize },
);
const selectToday = createSelector(selectNow, toLocalDate);

/** Returns the time of the latest refresh. The component renders again each minute. */
export function useNow(): Date {
  return useAppSelector(selectNow);
}

export function useToday(): LocalDate {
  return useAppSelector(selectToday);
}
