import { screen } from '@testing-library/react-native';

import { TowerScene } from '@/scene/TowerScene';

import { buildSession, buildSubjects } from '../support/records';
import { renderNewDevice } from '../support/renderApp';
import { hasSvgFill, listNames } from '../support/screenQueries';
import {
  getButton,
  getHeading,
  getRadio,
  pressAndroidBack,
  pressButton,
  pressButtonTwice,
  pressRadio,
  typeText,
} from '../support/userActions';

const listStoredNames = (device) => device.getSubjects().map(({ name }) => name);

async function renderNewSubjectForm(options) {
  const device = await renderNewDevice(options);
  await pressButton('Add a subject');
  return device;
}

async function renderMathForm(options) {
  const device = await renderNewDevice(options);
  await pressButton('Manage subjects');
  await pressButton(/^Math,/);
  return device;
}

describe('a new subject', () => {
  it('starts with the first unused colour and no error', async () => {
    await renderNewSubjectForm();

    expect(getRadio('Sky')).toBeChecked();
    expect(screen.queryByText('Give the subject a name.')).not.toBeOnTheScreen();
  });

  it.each([
    ['', 'Give the subject a name.'],
    ['   ', 'Give the subject a name.'],
    ['x'.repeat(31), 'Use 30 characters or fewer.'],
    [' ÖKONOMIE ', 'You already have a subject with this name.'],
  ])('named "%s" is refused with "%s"', async (name, expected) => {
    const device = await renderNewSubjectForm({ subjects: buildSubjects('Ökonomie') });

    await typeText('Name', name);
    await pressButton('Save');

    expect(screen.getByText(expected)).toBeVisible();
    expect(listStoredNames(device)).toEqual(['Ökonomie']);
  });

  it.each(['x', '🧬'.repeat(30), "'; DROP TABLE subjects; --"])(
    'named "%s" is selected on Tower',
    async (name) => {
      await renderNewSubjectForm();

      await typeText('Name', name);
      await pressButton('Save');

      expect(getRadio(name)).toBeChecked();
    },
  );

  it('is saved once by a double tap', async () => {
    const device = await renderNewSubjectForm();
    await typeText('Name', 'Biology');

    await pressButtonTwice('Save');

    expect(listStoredNames(device)).toEqual(['Math', 'Biology']);
    expect(screen).toHavePathname('/');
  });

  it('does not open the Paywall when a double tap saves the third subject', async () => {
    await renderNewSubjectForm({ subjects: buildSubjects('Math', 'Biology') });
    await typeText('Name', 'History');

    await pressButtonTwice('Save');

    expect(screen).toHavePathname('/');
  });

  it('keeps its text when the write fails', async () => {
    const device = await renderNewSubjectForm();
    await typeText('Name', 'Biology');
    device.database.failWrites();

    await pressButton('Save');

    expect(screen.getByText(/^That could not be saved/)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Biology');
  });
});

describe('closing the form', () => {
  it('asks nothing without changes', async () => {
    await renderNewSubjectForm();

    await pressButton('Close');

    expect(screen).toHavePathname('/');
  });

  it.each([
    ['Close', () => pressButton('Close')],
    ['Android Back', pressAndroidBack],
  ])('by %s asks before it discards changes', async (_name, closeForm) => {
    await renderNewSubjectForm();
    await typeText('Name', 'Biology');

    await closeForm();

    expect(getHeading('Discard your changes?')).toBeVisible();
  });

  it('keeps the text on Keep editing', async () => {
    await renderNewSubjectForm();
    await typeText('Name', 'Biology');
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Biology');
  });

  it('saves nothing on Discard', async () => {
    const device = await renderNewSubjectForm();
    await typeText('Name', 'Biology');
    await pressButton('Close');

    await pressButton('Discard');

    expect(screen).toHavePathname('/');
    expect(listStoredNames(device)).toEqual(['Math']);
  });
});

describe('an existing subject', () => {
  it('shows its new name in the list', async () => {
    await renderMathForm();

    await typeText('Name', 'Algebra');
    await pressButton('Save');

    expect(getButton('Algebra, 0 h')).toBeVisible();
  });

  it('recolours its blocks', async () => {
    await renderMathForm({ sessions: [buildSession()] });

    await pressRadio('Coral');
    await pressButton('Save');
    await pressButton('Back');

    expect(hasSvgFill('#FF8573', screen.UNSAFE_getByType(TowerScene))).toBe(true);
  });

  it('is deleted after a confirmation', async () => {
    const device = await renderMathForm();

    await pressButton('Delete');
    await pressButton('Delete subject');

    expect(getHeading('No active subjects')).toBeVisible();
    expect(listStoredNames(device)).toEqual([]);
  });

  it('stays when the deletion is cancelled', async () => {
    const device = await renderMathForm();

    await pressButton('Delete');
    await pressButton('Cancel');

    expect(listStoredNames(device)).toEqual(['Math']);
  });

  it('with sessions can be archived but not deleted', async () => {
    await renderMathForm({ sessions: [buildSession()] });

    expect(listNames('button', /Archive|Delete/)).toEqual(['Archive']);
  });

  it('moves to the archived list on Archive', async () => {
    await renderMathForm();

    await pressButton('Archive');

    expect(getButton('Unarchive Math')).toBeVisible();
  });
});
