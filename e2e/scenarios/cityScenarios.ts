import { MATERIALS } from '@/domain/material';

import {
  createCityData,
  createMonthData,
  createSessions,
  createSubjects,
  listSessionCounts,
} from '../support/studyData';
import type { Scenario } from './Scenario';

const PRO = { isPro: true };

async function openCity(app, data, options = {}) {
  await app.seedData(data, options);
  await app.tapControl('City', 'tab');
  await app.waitForText(/ h in .+ months?$/);
}

async function openCalendar(app) {
  await openCity(app, 'five-months');
  await app.tapControl('Calendar');
  await app.getControl('Calendar', 'radiogroup').waitFor();
}

function createMaterialCity() {
  const subjects = createSubjects(3);
  const sessions = MATERIALS.toReversed().flatMap((material, monthsAgo) =>
    createSessions(subjects, 24 + 4 * monthsAgo, { monthsAgo, getMaterial: () => material }),
  );
  return { subjects, sessions };
}

export const cityScenarios: Scenario[] = [
  { name: 'city_no-sessions', arrange: (app) => openCity(app, 'empty') },
  { name: 'city_1-month', arrange: (app) => openCity(app, 'first-week') },
  { name: 'city_free', isMain: true, arrange: (app) => openCity(app, 'five-months') },
  { name: 'city_pro', arrange: (app) => openCity(app, createCityData(listSessionCounts(8)), PRO) },
  {
    name: 'city_flagged-week',
    async arrange(app) {
      await openCity(app, 'five-months');
      await app.tapControl(/^September 2026/, 'radio');
      await app.waitForText('No blocks');
    },
  },
  {
    name: 'city_empty-months',
    async arrange(app) {
      await openCity(app, createCityData([30, 0, 0, 42, 20]), PRO);
      await app.tapControl(/^August 2026/, 'radio');
      await app.waitForText('No sessions this month.');
    },
  },
  {
    name: 'city_gaps-only',
    arrange: (app) => openCity(app, createMonthData(5, { isGap: () => true })),
  },
  {
    name: 'city_12-subjects',
    async arrange(app) {
      await openCity(app, createCityData([40, 60], { subjectCount: 12 }), PRO);
      await app.page
        .getByRole('img', { name: /^Days / })
        .last()
        .scrollIntoViewIfNeeded();
    },
  },
  { name: 'city_materials', arrange: (app) => openCity(app, createMaterialCity(), PRO) },
  { name: 'city_120-months', arrange: (app) => openCity(app, 'ten-years', PRO) },
  { name: 'calendar_study-day', isMain: true, arrange: openCalendar },
  {
    name: 'calendar_empty-day',
    async arrange(app) {
      await openCalendar(app);
      await app.tapControl(/ 30 October/, 'radio');
      await app.waitForText('No sessions on this day.');
    },
  },
];
