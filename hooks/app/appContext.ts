import { createContext, use } from 'react';

import type { Stores } from '@/storage/stores';
import type { Services } from '@/types/services';

export interface AppEnvironment extends Services, Stores {
  /** The BCP 47 tag for number and date formats. */
  locale: string;
}

export const AppContext = createContext<AppEnvironment | null>(null);

export function useAppEnvironment(): AppEnvironment {
  const environment = use(AppContext);
  if (!environment) throw new Error('useAppEnvironment requires an AppContext provider');
  return environment;
}
