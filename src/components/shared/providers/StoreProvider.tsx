import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import type { AppDependencies } from '@app-types/dependencies';
import { AppContext, type AppContextValue } from '@hooks/useAppContext';
import { UserError } from '@services/validation/userError';
import { openAppStores } from '@store/appStores';
import { layout } from '@theme/layout';
import { colors } from '@theme/theme';

import FailureScreen from '../screen/FailureScreen';
import Screen from '../screen/Screen';

interface Props {
  dependencies: AppDependencies;
  /** Must remount the provider. */
  onRetry(): void;
  children: ReactNode;
}

const DATABASE_FAILURE_MESSAGE =
  'Nothing has been changed or deleted. Check that this phone has free storage, then try again.';

/** Opens the database, and renders `children` only once that has succeeded. */
export default function StoreProvider({ dependencies, onRetry, children }: Props): ReactElement {
  const [contextValue, setContextValue] = useState<AppContextValue | null>(null);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  useEffect(() => {
    openAppStores(dependencies).then(
      (stores) => setContextValue({ ...stores, dependencies }),
      (error: unknown) => {
        console.warn('Opening the database failed', error);
        setFailureMessage(error instanceof UserError ? error.message : DATABASE_FAILURE_MESSAGE);
      },
    );
  }, [dependencies]);

  if (failureMessage)
    return (
      <FailureScreen
        title="Could not open your styles"
        message={failureMessage}
        onRetry={onRetry}
      />
    );
  if (contextValue) return <AppContext value={contextValue}>{children}</AppContext>;
  return (
    <Screen>
      <ActivityIndicator
        accessibilityLabel="Opening your styles"
        size="large"
        color={colors.primary}
        style={layout.fill}
      />
    </Screen>
  );
}
