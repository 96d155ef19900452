import type { ReactElement } from 'react';

import { returnToTower } from '@/components/returnToTower';
import { strings } from '@/i18n/strings';

import { ErrorScreen } from './ErrorScreen';

export function NotFoundScreen(): ReactElement {
  return (
    <ErrorScreen
      {...strings.errors.notFound}
      actionLabel={strings.common.goToTower}
      onAction={returnToTower}
    />
  );
}
