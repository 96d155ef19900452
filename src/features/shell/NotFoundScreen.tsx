import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { strings } from '@/i18n/strings';

import { ErrorScreen } from './ErrorScreen';

export function NotFoundScreen(): ReactElement {
  return (
    <ErrorScreen
      {...strings.errors.notFound}
      actionLabel={strings.common.goToTower}
      onAction={() => router.dismissTo('/')}
    />
  );
}
