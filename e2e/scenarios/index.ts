import { cityScenarios } from './cityScenarios';
import { errorScenarios } from './errorScenarios';
import { importScenarios } from './importScenarios';
import { paywallScenarios } from './paywallScenarios';
import { sessionScenarios } from './sessionScenarios';
import { settingsScenarios } from './settingsScenarios';
import { shareScenarios } from './shareScenarios';
import { subjectScenarios } from './subjectScenarios';
import { towerScenarios } from './towerScenarios';

export const THEMES = ['dark', 'light'] as const;

export const SCENARIOS = [
  ...towerScenarios,
  ...sessionScenarios,
  ...subjectScenarios,
  ...cityScenarios,
  ...shareScenarios,
  ...paywallScenarios,
  ...settingsScenarios,
  ...importScenarios,
  ...errorScenarios,
];
