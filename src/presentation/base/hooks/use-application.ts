import { createContext, useContext, useSyncExternalStore } from 'react';

import type { Application } from '@application/application';

export const ApplicationContext = createContext<Application | null>(null);

export function useApplication(): Application {
  const application = useContext(ApplicationContext);
  if (!application) throw new Error('useApplication needs an ApplicationContext provider');
  return application;
}

export function useIsOnline(): boolean {
  const { connectivity } = useApplication();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
