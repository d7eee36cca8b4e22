import { exportArchive, readDataSnapshot, stageArchive } from '@dev/testing/backupHelpers';
import { createTestServices } from '@dev/testing/createTestServices';
import { launchApp } from '@dev/testing/launchApp';
import { readFixture } from '@dev/testing/readFixture';
import { createBlock, readTable } from '@dev/testing/scheduleHelpers';
import { seedPianoCheckIn } from '@dev/testing/seedPianoCheckIn';
import noop from 'lodash/noop';

import { getPhotoFilePaths } from '@/lib/checkIns/photoFiles';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings';

import { updateSettings } from '../slices/settings';
import { setSelectedDate } from '../slices/timetable';
import { backupApi } from './backup';
import { tasksApi } from './tasks';

/** Launches on 2027-03-01 at 18:00, while "Piano" locks one app. */
async function launchPianoInstallation() {
  const services = await createTestServices('2027-03-01T06:00');
  await seedPianoCheckIn(services);
  const { store, waitForReconciliation } = await launchApp(services);
  store.dispatch(
    updateSettings({ onboarded: true, blockerEnabled: true, blockedAppTokens: ['video'] }),
  );
  await waitForReconciliation();

  async function importBackup(archive = readFixture('backup.zip')) {
    const request = { stagedImport: await stageArchive(services, archive), onProgress: noop };
    await store.dispatch(backupApi.endpoints.commitImport.initiate(request)).unwrap();
    await waitForReconciliation();
  }
  async function deleteAllData() {
    await store.dispatch(backupApi.endpoints.deleteAllData.initiate(undefined)).unwrap();
    await waitForReconciliation();
  }
  return { services, store, importBackup, deleteAllData };
}

/** Exports a daily "Run" block on 2027-02-01. */
async function exportRunArchive(settings: Partial<Settings> = {}) {
  const services = await createTestServices();
  await createBlock(services, { taskName: 'Run', recurrence: 'daily' });
  return exportArchive(services, { ...DEFAULT_SETTINGS, onboarded: true, ...settings });
}

describe('commitImport', () => {
  it('generates the days since the export, through the horizon', async () => {
    const { services, importBackup } = await launchPianoInstallation();

    await importBackup(await exportRunArchive());

    const occurrences = await readTable(services, 'BlockOccurrence');
    expect(occurrences).toHaveLength(28 + 15);
    expect(occurrences.at(-1)).toMatchObject({ date: '2027-03-15' });
  });

  it('restores Settings, also after a restart', async () => {
    const { services, store, importBackup } = await launchPianoInstallation();
    const expectedSettings = {
      reminderLeadMin: 10,
      weekStart: 0,
      clockFormat: '12h',
      fillDayTargetHours: 5,
      earlyCutoffMin: 630,
    } as const;

    await importBackup(await exportRunArchive(expectedSettings));

    expect(store.getState().settings).toMatchObject(expectedSettings);
    expect((await launchApp(services)).store.getState().settings).toMatchObject(expectedSettings);
  });

  it('keeps a setting that is changed after the import', async () => {
    const { services, importBackup } = await launchPianoInstallation();
    await importBackup(await exportRunArchive({ weekStart: 0 }));
    const { store, persistor } = await launchApp(services);

    store.dispatch(updateSettings({ weekStart: 1 }));
    await persistor.flush();

    expect((await launchApp(services)).store.getState().settings.weekStart).toBe(1);
  });

  it('replaces the reminders', async () => {
    const { services, importBackup } = await launchPianoInstallation();

    await importBackup(await exportRunArchive());

    const bodies = services.notifier.listPendingNotifications().map(({ body }) => body);
    expect(bodies).toContain('Run starts now — check in');
    expect(bodies).not.toContain('Piano starts now — check in');
  });

  it('unlocks, even when the backup has the same running block', async () => {
    const { services, store, importBackup } = await launchPianoInstallation();
    expect(services.blocker.isBlocking()).toBe(true);

    await importBackup(await exportArchive(services, store.getState().settings));

    expect(services.blocker.isBlocking()).toBe(false);
  });

  it('returns the Timetable to today', async () => {
    const { store, importBackup } = await launchPianoInstallation();
    store.dispatch(setSelectedDate('2027-03-09'));

    await importBackup();

    expect(store.getState().timetable.selectedDate).toBeNull();
  });

  it('invalidates cached queries', async () => {
    const { store, importBackup } = await launchPianoInstallation();
    await store.dispatch(tasksApi.endpoints.listTasks.initiate('task'));

    await importBackup(await exportRunArchive());

    const { data } = await store.dispatch(tasksApi.endpoints.listTasks.initiate('task'));
    expect(data).toMatchObject([{ name: 'Run' }]);
  });

  it('excludes the new photo directory from cloud backup', async () => {
    const { services, importBackup } = await launchPianoInstallation();
    const excludeFromCloudBackup = jest.spyOn(services.fileStore, 'excludeFromCloudBackup');

    await importBackup();

    expect(excludeFromCloudBackup).toHaveBeenCalledTimes(1);
  });

  it('loads imported photos after the document directory has moved', async () => {
    const { services, importBackup } = await launchPianoInstallation();
    await importBackup(await exportArchive(services));
    const [photoPath = ''] = Object.keys((await readDataSnapshot(services)).photos);

    services.fileStore.documentDirectoryUri = 'file:///moved/';
    const { photoDirectory } = (await launchApp(services)).store.getState().environment;

    const uri = services.fileStore.getUri(getPhotoFilePaths(photoDirectory, photoPath).full);
    expect(await services.fileStore.readUri(uri)).toEqual(Uint8Array.of(1, 2, 3));
  });
});

describe('deleteAllData', () => {
  it('leaves the rows of a first launch', async () => {
    const { services, deleteAllData } = await launchPianoInstallation();
    const newInstallation = await createTestServices('2027-03-01T18:00');
    await launchApp(newInstallation);

    await deleteAllData();

    expect(await readDataSnapshot(services)).toEqual(await readDataSnapshot(newInstallation));
  });

  it('removes photos and temporary files', async () => {
    const { services, deleteAllData } = await launchPianoInstallation();
    services.fileStore.createTemporaryFile(Uint8Array.of(1), 'sourcePhoto');
    services.fileStore.createTemporaryFile(Uint8Array.of(2), 'exportedArchive');

    await deleteAllData();

    expect([...services.fileStore.files, ...services.fileStore.temporaryFiles]).toEqual([]);
  });

  it('resets the stored Settings, so the next launch shows onboarding', async () => {
    const { services, deleteAllData } = await launchPianoInstallation();

    await deleteAllData();

    expect((await launchApp(services)).store.getState().settings).toMatchObject(DEFAULT_SETTINGS);
  });

  it('cancels every reminder', async () => {
    const { services, deleteAllData } = await launchPianoInstallation();

    await deleteAllData();

    expect(services.notifier.listPendingNotifications()).toEqual([]);
  });

  it('unlocks and clears the blocking schedule', async () => {
    const { services, deleteAllData } = await launchPianoInstallation();

    await deleteAllData();

    expect(services.blocker).toMatchObject({ isActive: false, intervals: [], tokens: [] });
  });
});
