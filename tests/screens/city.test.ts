import { screen } from '@testing-library/react-native';

import { SUBJECT_COLORS } from '@/domain/subject';

import { buildMonthlySessions, buildSession, buildSubject } from '../support/records';
import { renderNewDevice } from '../support/renderApp';
import { listNames } from '../support/screenQueries';
import {
  getButton,
  getHeading,
  getRadio,
  pressButton,
  pressRadio,
  setProEntitlement,
} from '../support/userActions';

const renderCity = (sessions, options) =>
  renderNewDevice({ initialUrl: '/city', sessions, ...options });

describe('the skyline', () => {
  it('without sessions leads to Tower', async () => {
    await renderCity([]);
    expect(getHeading('Your city starts here')).toBeVisible();

    await pressButton('Go to Tower');

    expect(getButton('Start')).toBeVisible();
  });

  it('has a single tower for one month', async () => {
    await renderCity([buildSession()]);

    expect(listNames('radio')).toEqual(['September 2026: 0.42 h, 1 block, 0 gaps']);
    expect(screen.getByText('0.42 h in 1 month')).toBeVisible();
  });

  it('has an empty plinth between two full months', async () => {
    await renderCity(buildMonthlySessions('2026-07', '2026-09'));

    await pressRadio('August 2026: 0 h, 0 blocks, 0 gaps');

    expect(screen.getByText('No sessions this month.')).toBeVisible();
  });

  it('opens at the current month', async () => {
    await renderCity(buildMonthlySessions('2026-07', '2026-08'));

    expect(getRadio(/^September 2026/)).toBeChecked();
  });
});

describe('the month detail', () => {
  it('says when a month has only gaps', async () => {
    await renderCity([buildSession({ status: 'abandoned' })]);

    expect(screen.getByText('0 blocks · 1 gap')).toBeVisible();
    expect(screen.getByText('No blocks this month, only gaps.')).toBeVisible();
  });

  it('lists each of 12 subjects', async () => {
    const subjects = Object.values(SUBJECT_COLORS).map((colorHex, index) =>
      buildSubject({ name: `Course ${index}`, colorHex }),
    );
    const sessions = subjects.map(({ id }) => buildSession({ id, subjectId: id }));

    await renderCity(sessions, { subjects });

    expect(screen.getAllByText(/^Course \d+$/)).toHaveLength(12);
  });

  it('flags only the finished weeks that have no block', async () => {
    await renderCity(buildMonthlySessions('2026-09'));

    expect(listNames('img', /^Days/)).toEqual([
      'Days 1–5: a week with no blocks',
      'Days 6–12: 0.42 h',
      'Days 13–19: 0 h',
      'Days 20–26: 0 h',
      'Days 27–30: 0 h',
    ]);
  });
});

describe('a locked month', () => {
  const sessions = [
    buildSession({ startedAt: Date.parse('2026-06-10T08:00'), plannedSeconds: 13_320 }),
    buildSession(),
  ];

  it('has no figure in any text or label', async () => {
    await renderCity(sessions);

    const options = { includeHiddenElements: true };
    expect(screen.queryByText(/3\.7 h|4\.12 h/, options)).not.toBeOnTheScreen();
    expect(screen.queryByLabelText(/3\.7 h|4\.12 h/, options)).not.toBeOnTheScreen();
    expect(screen.getByText('0.42 h in 3 months')).toBeVisible();
  });

  it('shows its figures after a purchase on the Paywall that it opens', async () => {
    await renderCity(sessions);

    await pressButton('June 2026, needs Pro');
    await pressButton(/^Buy/);

    expect(getRadio('June 2026: 3.7 h, 1 block, 0 gaps')).toBeVisible();
  });

  it('leads a link to its calendar to the Paywall', async () => {
    await renderCity(sessions, { initialUrl: '/month/2026-06' });

    expect(getHeading('See your whole city')).toBeVisible();
    expect(
      screen.queryByLabelText(/3 h 42 min/, { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });

  it('loses its open detail when Pro lapses', async () => {
    const device = await renderCity(sessions, { isPro: true });
    await pressRadio(/^June 2026/);

    await setProEntitlement(device, false);

    expect(getHeading('September 2026')).toBeVisible();
    expect(screen.queryByText('3.7 h')).not.toBeOnTheScreen();
  });
});

describe('the calendar', () => {
  async function renderCalendar() {
    await renderCity([
      buildSession({ startedAt: Date.parse('2026-09-08T09:30'), plannedSeconds: 2700 }),
      buildSession({ startedAt: Date.parse('2026-09-08T14:05'), status: 'abandoned' }),
      buildSession({ startedAt: Date.parse('2026-09-10T08:00') }),
    ]);
    await pressButton('Calendar');
  }

  it('opens at the last day with a session', async () => {
    await renderCalendar();

    expect(getRadio('Thursday, September 10: 25 min')).toBeChecked();
  });

  it('lists the blocks and gaps of a day in order', async () => {
    await renderCalendar();

    await pressRadio('Tuesday, September 8: 45 min');

    const rows = screen.getAllByText(/^(.* · \d\d:\d\d|Block|Gap)$/);
    expect(rows.map(({ children }) => children.join(''))).toEqual([
      '45 min · 09:30',
      'Block',
      '25 min · 14:05',
      'Gap',
    ]);
  });

  it('says when a day has no sessions', async () => {
    await renderCalendar();

    await pressRadio('Wednesday, September 9: 0 min');

    expect(screen.getByText('No sessions on this day.')).toBeVisible();
  });
});
