import { flushPromises, launchNewDevice } from '../../../tests/support/launchApp';
import { buildSession } from '../../../tests/support/records';

const launchWithData = () => launchNewDevice({ sessions: [buildSession()], isPro: true });

describe('deleteAllData', () => {
  it.each(['subjects', 'sessions', 'month_totals'])('empties the table %s', async (table) => {
    const { device, app } = await launchWithData();

    app.deleteAllData();

    expect(device.database.query(`SELECT * FROM ${table}`)).toEqual([]);
  });

  it('restores the default settings', async () => {
    const { app } = await launchWithData();
    const defaultSettings = app.getSettings();
    app.savePreferences({ appearance: 'dark', material: 'marble', lastSubjectId: 'math' });

    app.deleteAllData();

    expect(app.getSettings()).toEqual({ ...defaultSettings, installId: expect.any(String) });
  });

  it('issues a new installId', async () => {
    const { app } = await launchWithData();
    const previousInstallId = app.getSettings().installId;

    app.deleteAllData();

    expect(app.getSettings().installId).not.toBe(previousInstallId);
  });

  it('keeps Pro', async () => {
    const { device, app } = await launchWithData();

    app.deleteAllData();

    expect(device.database.query('SELECT is_pro FROM entitlement_cache')).toEqual([{ is_pro: 1 }]);
  });

  it('ends a running session', async () => {
    const { app } = await launchWithData();
    await app.startSession();

    app.deleteAllData();

    expect(app.stores.session.getState()).toEqual({ phase: { kind: 'idle' }, lastEnded: null });
  });

  it('cancels both notifications', async () => {
    const { device, app } = await launchWithData();
    device.notifications.scheduled.set('session-end', 1000).set('break-end', 2000);

    app.deleteAllData();

    expect(device.notifications.scheduled.size).toBe(0);
  });

  it('deletes exported files', async () => {
    const { device, app } = await launchWithData();
    device.files.deleteExportedFiles.mockClear();

    app.deleteAllData();

    expect(device.files.deleteExportedFiles).toHaveBeenCalledTimes(1);
  });

  it('truncates the write-ahead log last', async () => {
    const { device, app } = await launchWithData();
    const execute = jest.spyOn(device.database, 'execute');

    app.deleteAllData();

    expect(execute).toHaveBeenLastCalledWith('PRAGMA wal_checkpoint(TRUNCATE)');
  });

  it.each([1, 2, 3])('deletes nothing when write %i fails', async (ordinal) => {
    const { device, app } = await launchWithData();
    device.database.failWrites({ ordinal });

    expect(app.deleteAllData).toThrow('disk is full');
    expect(device.getSessions()).toEqual([buildSession()]);
  });

  it('succeeds when only the clean-up fails', async () => {
    const { device, app } = await launchWithData();
    device.database.failWrites({ ordinal: 4 });
    device.files.deleteExportedFiles.mockRejectedValue(new Error('Permission denied'));

    app.deleteAllData();
    await flushPromises();

    expect(device.getSubjects()).toEqual([]);
  });
});
