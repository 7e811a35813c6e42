import { createContext, useContext } from 'react';

import type { AppDependencies } from '@app-types/dependencies';
import type { AppStores } from '@store/appStores';

export interface AppContextValue extends AppStores {
  readonly dependencies: AppDependencies;
}

export const AppContext = createContext<AppContextValue | null>(null);

export function useAppContext(): AppContextValue {
  const value = useContext(AppContext);
  if (!value) throw new Error('useAppContext was called outside AppContext');
  return value;
}
