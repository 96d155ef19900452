import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { ShareRange } from '@/domain/shareImage';
import { strings } from '@/i18n/strings';

import { IconButton } from './IconButton';

/** Opens Share with `range` preselected. */
export function ShareButton({ range }: { range: ShareRange }): ReactElement {
  return (
    <IconButton
      icon="share-outline"
      accessibilityLabel={strings.share.title}
      onPress={() => router.navigate({ pathname: '/share', params: { range } })}
    />
  );
}
