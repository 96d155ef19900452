import { screen } from '@testing-library/react-native';

import { createDataset } from '../../dev/datasets/createDataset';
import { NOW_MS } from '../support/records';
import { renderNewDevice } from '../support/renderApp';
import { getPosterSummary, getTowerSummary, listNames } from '../support/screenQueries';
import { completeSession, openLink, pressButton } from '../support/userActions';

/** Sums the rows themselves, with none of the app's totals or formatters. */
function sumHours(device, { since = '2026-05', subjectId } = {}) {
  const seconds = device
    .getSessions()
    .filter((session) => session.status === 'completed' && session.monthKey >= since)
    .filter((session) => !subjectId || session.subjectId === subjectId)
    .reduce((sum, session) => sum + session.plannedSeconds, 0);
  const precision = seconds < 36_000 ? 100 : 10;
  return `${Math.round((seconds * precision) / 3600) / precision} h`;
}

function countRows(device, status) {
  const rows = device.getSessions().filter((session) => session.monthKey === '2026-09');
  return rows.filter((session) => session.status === status).length;
}

function getLegendRow(name) {
  let row = screen.getByText(name).parent;
  while (!row.props.accessible) row = row.parent;
  return row;
}

/** The last block is built in the app, so that a stale total would show. */
async function renderFiveMonths(isPro = false) {
  const device = await renderNewDevice({ ...createDataset('five-months', NOW_MS), isPro });
  await pressButton('City');
  await pressButton('Tower');
  await completeSession(device);
  return device;
}

it("Tower shows the sum of this month's rows", async () => {
  const device = await renderFiveMonths();

  expect(getTowerSummary()).toContain(`${countRows(device, 'completed')} blocks`);
  expect(getTowerSummary()).toContain(`${countRows(device, 'abandoned')} gap`);
  expect(screen.getByText(sumHours(device, { since: '2026-09' }))).toBeVisible();
});

it("the month detail shows the sums of this month's rows", async () => {
  const device = await renderFiveMonths();

  await pressButton('City');

  expect(listNames('radio')[0]).toContain(
    `${sumHours(device, { since: '2026-09' })}, ${countRows(device, 'completed')} blocks`,
  );
  for (const { id, name } of device.getSubjects()) {
    expect(getLegendRow(name)).toHaveTextContent(
      name + sumHours(device, { since: '2026-09', subjectId: id }),
    );
  }
});

it.each([
  { isPro: false, since: '2026-07', monthCount: 3 },
  { isPro: true, since: '2026-05', monthCount: 5 },
])('City shows the sum since $since with isPro $isPro', async ({ isPro, since, monthCount }) => {
  const device = await renderFiveMonths(isPro);

  await pressButton('City');

  expect(screen.getByText(`${sumHours(device, { since })} in ${monthCount} months`)).toBeVisible();
});

it.each([
  { range: 'month', isPro: false, since: '2026-09' },
  { range: 'all', isPro: false, since: '2026-07' },
  { range: 'all', isPro: true, since: '2026-05' },
])('Share of range $range shows the sums since $since', async ({ range, isPro, since }) => {
  const device = await renderFiveMonths(isPro);

  await openLink(`/share?range=${range}`);

  const [, total, ...legend] = getPosterSummary().split(', ');
  const expectedLegend = device
    .getSubjects()
    .map(({ id, name }) => `${name} ${sumHours(device, { since, subjectId: id })}`);
  expect(total).toBe(sumHours(device, { since }));
  expect(legend.sort()).toEqual(expectedLegend.sort());
});

it('Subjects shows the sums over every month, including the locked ones', async () => {
  const device = await renderFiveMonths();

  await pressButton('Manage subjects');

  expect(listNames('button', / h$/)).toEqual(
    device.getSubjects().map(({ id, name }) => `${name}, ${sumHours(device, { subjectId: id })}`),
  );
});
