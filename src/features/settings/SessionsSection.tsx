import type { ReactElement } from 'react';

import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { useToast } from '@/components/toastContext';
import { strings } from '@/i18n/strings';
import { useServices } from '@/state/runtimeContext';
import { useCanAllowScreenSleep } from '@/state/storeHooks';
import { useAreNotificationsOff } from '@/state/useAreNotificationsOff';

import { PreferenceSwitch } from './PreferenceSwitch';
import { SettingsRow } from './SettingsRow';

const text = strings.settings;

export function SessionsSection(): ReactElement {
  const { notifications } = useServices();
  const showToast = useToast();
  const canAllowScreenSleep = useCanAllowScreenSleep();
  const areNotificationsOff = useAreNotificationsOff();

  function openSystemSettings(): void {
    notifications.openSystemSettings().catch(() => showToast(text.systemSettingsFailed));
  }

  return (
    <Section
      title={text.sessions}
      footnote={areNotificationsOff ? text.notificationsOff : undefined}
    >
      <RowGroup>
        <PreferenceSwitch
          icon="cafe-outline"
          label={text.offerBreaks}
          preference="isBreakOfferEnabled"
        />
        <PreferenceSwitch
          icon="volume-medium-outline"
          label={text.endSound}
          preference="isEndSoundEnabled"
        />
        {canAllowScreenSleep && (
          <PreferenceSwitch
            icon="sunny-outline"
            label={text.keepScreenOn}
            preference="isKeepAwakeEnabled"
          />
        )}
        {areNotificationsOff && (
          <SettingsRow
            icon="notifications-off-outline"
            label={text.openSystemSettings}
            onPress={openSystemSettings}
          />
        )}
      </RowGroup>
    </Section>
  );
}
