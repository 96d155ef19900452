import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildSubject, buildSubjects } from '../support/records';
import { renderNewDevice, runAndSettle, VIEW_LAYOUT } from '../support/renderApp';
import { listNames } from '../support/screenQueries';
import { getButton, getHeading, pressButton, waitForPaint } from '../support/userActions';

const THREE_SUBJECTS = buildSubjects('Math', 'Biology', 'History');
const FIVE_SUBJECTS = buildSubjects('Math', 'Biology', 'History', 'Art', 'Latin');

const renderSubjects = (subjects, isPro = false) =>
  renderNewDevice({ subjects, isPro, initialUrl: '/subjects' });

const listRowNames = () => listNames('button', /, 0 h/).map((label) => label.split(',')[0]);
const getRow = (name) => getButton(new RegExp(`^${name},`));

async function dragRow(subjectId, rowCount, endState = State.END) {
  const translationY = rowCount * VIEW_LAYOUT.height;
  await runAndSettle(() =>
    fireGestureHandler(getByGestureTestId(`drag-${subjectId}`), [
      { state: State.BEGAN, translationY: 0 },
      { state: State.ACTIVE, translationY: 0 },
      { state: State.ACTIVE, translationY },
      { state: endState, translationY },
    ]),
  );
  await waitForPaint();
}

async function runRowAction(name, actionName) {
  const event = { nativeEvent: { actionName } };
  await runAndSettle(() => fireEvent(getRow(name), 'accessibilityAction', event));
}

describe('reordering', () => {
  it('saves nothing when the system cancels the drag', async () => {
    await renderSubjects(THREE_SUBJECTS);

    await dragRow('math', 2, State.CANCELLED);

    expect(listRowNames()).toEqual(['Math', 'Biology', 'History']);
  });

  it.each([
    ['math', 0.2, ['Math', 'Biology', 'History']],
    ['math', 1.4, ['Biology', 'Math', 'History']],
    ['math', 15, ['Biology', 'History', 'Math']],
    ['history', -15, ['History', 'Math', 'Biology']],
  ])('by dragging %s %d rows gives %j', async (subjectId, rowCount, expected) => {
    await renderSubjects(THREE_SUBJECTS);

    await dragRow(subjectId, rowCount);

    expect(listRowNames()).toEqual(expected);
  });

  it('by dragging stops above the read-only subjects', async () => {
    await renderSubjects(FIVE_SUBJECTS);

    await dragRow('math', 15);

    expect(listRowNames()).toEqual(['Biology', 'History', 'Math', 'Art', 'Latin']);
  });

  it.each([
    ['moveUp', ['Biology', 'Math', 'History']],
    ['moveDown', ['Math', 'History', 'Biology']],
  ])('by the accessibility action %s on Biology gives %j', async (actionName, expected) => {
    await renderSubjects(THREE_SUBJECTS);

    await runRowAction('Biology', actionName);

    expect(listRowNames()).toEqual(expected);
  });

  it.each([
    ['Math', ['Move down']],
    ['History', ['Move up']],
    ['Art', []],
  ])('offers %s, of five subjects without Pro, the actions %j', async (name, expected) => {
    await renderSubjects(FIVE_SUBJECTS);

    expect(getRow(name).props.accessibilityActions.map(({ label }) => label)).toEqual(expected);
  });

  it('changes the order on Tower', async () => {
    await renderSubjects(THREE_SUBJECTS);

    await runRowAction('Math', 'moveDown');
    await pressButton('Back');

    expect(listNames('radio').slice(0, 3)).toEqual(['Biology', 'Math', 'History']);
  });

  it('reports a failed write and keeps the order', async () => {
    const device = await renderSubjects(THREE_SUBJECTS);
    device.database.failWrites();

    await dragRow('math', 15);

    expect(screen.getByText(/^That could not be saved/)).toBeVisible();
    expect(listRowNames()).toEqual(['Math', 'Biology', 'History']);
  });
});

describe('Unarchive', () => {
  const archivedArt = buildSubject({ name: 'Art', archived: true });

  it('puts the subject last among the active ones', async () => {
    await renderSubjects([archivedArt, buildSubject()]);

    await pressButton('Unarchive Art');
    await pressButton('Back');

    expect(listNames('radio').slice(0, 2)).toEqual(['Math', 'Art']);
  });

  it('opens the Paywall at the cap', async () => {
    await renderSubjects([...THREE_SUBJECTS, archivedArt]);

    await pressButton('Unarchive Art');

    expect(getHeading('Room for every subject')).toBeVisible();
  });

  it('refuses a name that is in use', async () => {
    await renderSubjects([buildSubject({ id: 'new-art', name: 'ART' }), archivedArt]);

    await pressButton('Unarchive Art');

    expect(screen.getByText(/^You already have a subject called “Art”/)).toBeVisible();
  });
});

describe('the cap', () => {
  it('does not apply to Pro', async () => {
    await renderSubjects(THREE_SUBJECTS, true);

    await pressButton('Add a subject');

    expect(getHeading('New subject')).toBeVisible();
  });

  it.each(['/subject/new', '/subject/art'])('holds for a link to %s', async (initialUrl) => {
    await renderNewDevice({ subjects: FIVE_SUBJECTS, initialUrl });

    expect(getHeading('Room for every subject')).toBeVisible();
  });
});
