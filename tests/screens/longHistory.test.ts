import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { Skyline } from '@/features/city/Skyline';
import { ShareFrame } from '@/features/share/ShareFrame';

import { createDataset } from '../../dev/datasets/createDataset';
import { NOW_MS } from '../support/records';
import { renderNewDevice, runAndSettle, VIEW_LAYOUT } from '../support/renderApp';
import { getPosterSummary, listNames, listSvgElements } from '../support/screenQueries';
import { getRadio, pressButton, waitForSeconds } from '../support/userActions';

const DATASETS = {
  'two-years': createDataset('two-years', NOW_MS),
  'ten-years': createDataset('ten-years', NOW_MS),
};

/** Three viewports of 390 points at a pitch of 74, and the six towers of the first render. */
const MAX_MOUNTED_TOWER_COUNT = 24;

const getSkyline = () => screen.UNSAFE_getByType(Skyline);

/** Reports a scroll position as the native list does, and lets the list render for it. */
async function scrollSkyline(monthIndex) {
  const list = getSkyline().findByType(FlatList);
  const { data, getItemLayout } = list.props;
  const contentSize = { ...VIEW_LAYOUT, width: getItemLayout(data, data.length).offset };
  const nativeEvent = {
    contentOffset: { x: getItemLayout(data, monthIndex).offset, y: 0 },
    contentSize,
    layoutMeasurement: VIEW_LAYOUT,
  };
  const scrollView = list.findByType('RCTScrollView');
  await runAndSettle(() => {
    fireEvent(scrollView, 'contentSizeChange', contentSize.width, contentSize.height);
    fireEvent.scroll(scrollView, { nativeEvent });
  });
  for (let batch = 0; batch < 10; batch += 1) await waitForSeconds(0.1);
}

async function renderCity(datasetName) {
  const device = await renderNewDevice({ ...DATASETS[datasetName], isPro: true });
  jest.spyOn(device.database, 'query');
  await pressButton('City');
  await scrollSkyline(0);
  return device;
}

function listLoadedMonthKeys(device) {
  const monthKeys = device.database.query.mock.calls
    .filter(([sql]) => sql.includes('FROM sessions JOIN subjects'))
    .map(([, [monthKey]]) => monthKey);
  return [...new Set(monthKeys)];
}

it('City totals 120 months but loads blocks only for the last year', async () => {
  const device = await renderCity('ten-years');

  const monthKeys = listLoadedMonthKeys(device);
  expect(screen.getByText(/ h in 120 months$/)).toBeVisible();
  expect(monthKeys).toContain('2026-01');
  expect(monthKeys.filter((monthKey) => monthKey < '2025-10')).toEqual([]);
});

it('City unmounts the towers that it has scrolled past', async () => {
  await renderCity('ten-years');

  await scrollSkyline(114);

  expect(getRadio(/^October 2016/)).toBeVisible();
  expect(listNames('radio').length).toBeLessThanOrEqual(MAX_MOUNTED_TOWER_COUNT);
});

it('City mounts about as many SVG elements for ten years as for two', async () => {
  await renderCity('two-years');
  const twoYearCount = listSvgElements(getSkyline()).length;
  screen.unmount();

  await renderCity('ten-years');

  expect(listSvgElements(getSkyline()).length).toBeLessThanOrEqual(twoYearCount * 1.1);
});

it('Share draws 120 months from totals, in at most 100 SVG elements', async () => {
  const device = await renderCity('ten-years');
  device.database.query.mockClear();

  await pressButton('Share');

  expect(getPosterSummary()).toMatch(/^Preview: Oct 2016 – Sep 2026,/);
  expect(listLoadedMonthKeys(device)).toEqual([]);
  expect(listSvgElements(screen.UNSAFE_getByType(ShareFrame)).length).toBeLessThanOrEqual(100);
});
