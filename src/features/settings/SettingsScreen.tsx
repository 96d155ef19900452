import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { strings } from '@/i18n/strings';

import { AboutSection } from './AboutSection';
import { DataSection } from './DataSection';
import { ProCard } from './ProCard';
import { SessionsSection } from './SessionsSection';
import { StudySection } from './StudySection';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title={strings.settings.title} navigation="tab">
      <ProCard />
      <StudySection />
      <SessionsSection />
      <DataSection />
      <AboutSection />
    </Screen>
  );
}
