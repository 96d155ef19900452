import { createCityData, listSessionCounts } from '../support/studyData';
import { waitForStableLayout } from '../support/waitForStableLayout';
import type { Scenario } from './Scenario';

const PRO = { isPro: true };

async function openShare(app, data, options = {}) {
  await app.seedData(data, options);
  await app.tapControl('City', 'tab');
  await app.waitForText(/ h in .+ months?$/);
  await app.tapControl('Share');
  await app.waitForText('STOREY');
}

export const shareScenarios: Scenario[] = [
  { name: 'share_nothing-built', arrange: (app) => openShare(app, 'empty') },
  {
    name: 'share_1-month',
    async arrange(app) {
      await openShare(app, 'five-months');
      await app.tapControl('This month', 'radio');
    },
  },
  { name: 'share_3-months', isMain: true, arrange: (app) => openShare(app, 'five-months') },
  ...[8, 24, 120].map((monthCount) => ({
    name: `share_${monthCount}-months`,
    arrange: (app) => openShare(app, createCityData(listSessionCounts(monthCount)), PRO),
  })),
  {
    name: 'share_12-subjects',
    arrange: (app) => openShare(app, createCityData([40, 60, 50], { subjectCount: 12 }), PRO),
  },
  {
    name: 'share_exporting',
    isPaused: true,
    async arrange(app) {
      await openShare(app, 'five-months');
      await waitForStableLayout(app.page);
      await app.pauseClock();
      await app.tapControl('Export');
      await app.waitForText('Creating the image…');
    },
  },
  {
    name: 'share_export-failed',
    async arrange(app) {
      await openShare(app, 'five-months');
      await app.runControl('setFault', 'image-capture');
      await app.tapControl('Export');
      await app.waitForText(/^The image could not be exported/);
    },
  },
];
