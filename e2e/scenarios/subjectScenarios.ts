import { createMonthData, createSubjects } from '../support/studyData';
import type { Scenario } from './Scenario';

async function openSubjects(app, data, options = {}) {
  await app.seedData(data, options);
  await app.tapControl('Manage subjects');
  await app.waitForText('Add a subject');
}

async function editFirstSubject(app, data) {
  await openSubjects(app, data);
  await app.page.getByRole('button', { name: / h$/ }).first().click();
  await app.waitForText('Edit subject');
}

async function typeNewSubject(app, name) {
  await openSubjects(app, createMonthData(4, { subjectCount: 2 }));
  await app.tapControl('Add a subject');
  await app.getControl('Name', 'textbox').fill(name);
}

function createDataWithArchive() {
  const data = createMonthData(30, { subjectCount: 4 });
  data.subjects[3].archived = true;
  return data;
}

export const subjectScenarios: Scenario[] = [
  {
    name: 'subjects_free',
    isMain: true,
    arrange: (app) => openSubjects(app, createDataWithArchive()),
  },
  {
    name: 'subjects_12-pro',
    arrange: (app) => openSubjects(app, createMonthData(60, { subjectCount: 12 }), { isPro: true }),
  },
  {
    name: 'subjects_pro-lapsed',
    arrange: (app) => openSubjects(app, createMonthData(30, { subjectCount: 5 })),
  },
  {
    name: 'subjects_all-archived',
    arrange: (app) =>
      openSubjects(app, { ...createMonthData(8), subjects: createSubjects(3, { archived: true }) }),
  },
  {
    name: 'subjects_dragging',
    async arrange(app) {
      await openSubjects(app, 'first-week');
      await app.page.getByTestId('drag-handle-0').hover();
      await app.page.mouse.down();
      const { x, y } = await app.page.getByTestId('drag-handle-1').boundingBox();
      await app.page.mouse.move(x + 20, y + 20, { steps: 10 });
    },
  },
  { name: 'subject-editor_new', arrange: (app) => app.tapControl('Add a subject') },
  {
    name: 'subject-editor_edit',
    isMain: true,
    arrange: (app) => editFirstSubject(app, 'first-week'),
  },
  {
    name: 'subject-editor_empty-name',
    async arrange(app) {
      await typeNewSubject(app, '');
      await app.tapControl('Save');
      await app.waitForText('Give the subject a name.');
    },
  },
  { name: 'subject-editor_duplicate-name', arrange: (app) => typeNewSubject(app, 'math') },
  {
    name: 'subject-editor_name-too-long',
    arrange: (app) => typeNewSubject(app, 'Introduction to Quantum Field Theory'),
  },
  {
    name: 'subject-editor_discard',
    async arrange(app) {
      await typeNewSubject(app, 'Spanish');
      await app.tapControl('Close');
      await app.waitForText('Discard your changes?');
    },
  },
  {
    name: 'subject-editor_delete',
    async arrange(app) {
      await editFirstSubject(app, createMonthData(0));
      await app.tapControl('Delete');
      await app.waitForText('Delete subject');
    },
  },
];
