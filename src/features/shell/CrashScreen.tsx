import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { strings } from '@/i18n/strings';

import { ErrorScreen } from './ErrorScreen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <ErrorScreen
      {...strings.errors.crash}
      actionLabel={strings.common.tryAgain}
      onAction={() => void retry()}
    />
  );
}
