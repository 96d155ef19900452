import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { strings } from '@/i18n/strings';
import { useActions, useServices } from '@/state/runtimeContext';

import { SettingsRow } from './SettingsRow';
import { useRowTask } from './useRowTask';

const text = strings.settings;
const { results } = strings.paywall;
const version = Constants.expoConfig?.version;

export function AboutSection(): ReactElement {
  const { restorePurchases } = useActions();
  const { storeReview } = useServices();
  const restoreTask = useRowTask(
    async () => results[await restorePurchases()],
    results.unavailable,
  );
  const rateTask = useRowTask(
    async () =>
      (await storeReview.requestReview()) === 'requested'
        ? text.rateRequested
        : text.rateUnavailable,
    text.rateUnavailable,
  );

  return (
    <Section title={text.about} footnote={version && text.version(version)}>
      <RowGroup>
        <SettingsRow icon="refresh-outline" label={text.restore} {...restoreTask} />
        <SettingsRow icon="star-outline" label={text.rate} {...rateTask} />
        <SettingsRow
          icon="shield-checkmark-outline"
          label={strings.legal.privacy.title}
          onPress={() => router.navigate('/privacy')}
        />
        <SettingsRow
          icon="document-text-outline"
          label={strings.legal.terms.title}
          onPress={() => router.navigate('/terms')}
        />
      </RowGroup>
    </Section>
  );
}
