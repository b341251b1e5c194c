import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { toCalendarDay, type CalendarDay } from '@domain/planning/week';

function subscribeToForeground(listener: () => void) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns the local calendar day, and renders again when the app comes back on a later one. */
export function useCurrentDay(): CalendarDay {
  return useSyncExternalStore(subscribeToForeground, () => toCalendarDay(new Date()));
}
