import { listOrphanFiles, readDataSnapshot } from '@dev/testing/backupHelpers';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { FaultInjector, type FaultType } from '@dev/testing/FaultInjector';
import { launchApp } from '@dev/testing/launchApp';
import { readFixture } from '@dev/testing/readFixture';
import { createPhoto, getBlock, readTable } from '@dev/testing/scheduleHelpers';
import { seedPianoCheckIn } from '@dev/testing/seedPianoCheckIn';
import isEqual from 'lodash/isEqual';
import noop from 'lodash/noop';

import { backupApi } from './endpoints/backup';
import { checkInsApi } from './endpoints/checkIns';
import { tasksApi } from './endpoints/tasks';
import { updateSettings } from './slices/settings';
import type { AppDispatch } from './types';

type Operation = (dispatch: AppDispatch, services: TestServices) => Promise<{ error?: unknown }>;

const OPERATIONS: Record<string, Operation> = {
  async saveCheckIn(dispatch, services) {
    const block = await getBlock(services, 'Piano', '2027-02-05');
    const photo = createPhoto(services, Uint8Array.of(4, 5));
    const request = { occurrenceId: block.id, reflection: 'Scales', photo };
    return dispatch(checkInsApi.endpoints.saveCheckIn.initiate(request));
  },
  async deleteTask(dispatch, services) {
    const { taskId } = await getBlock(services, 'Piano', '2027-02-05');
    return dispatch(tasksApi.endpoints.deleteTask.initiate(taskId));
  },
  async importBackup(dispatch, services) {
    const { commitImport, stageImport } = backupApi.endpoints;
    const archive = services.documentPicker.createDocument(readFixture('backup.zip'));
    const staging = await dispatch(stageImport.initiate({ archive, onProgress: noop }));
    if (!staging.data) return staging;
    return dispatch(commitImport.initiate({ stagedImport: staging.data, onProgress: noop }));
  },
  deleteAllData: (dispatch) => dispatch(backupApi.endpoints.deleteAllData.initiate(undefined)),
};

let seededServices: TestServices;

beforeAll(async () => {
  seededServices = await createTestServices('2027-02-04T06:00');
  await seedPianoCheckIn(seededServices);
});

/** Runs `operation` with a fault at `stepIndex`, kills the process and launches the app again. */
async function runOperationAndRestart(
  operation: Operation,
  type: FaultType = 'fail',
  stepIndex = Infinity,
) {
  const services = await createTestServices(
    '2027-02-05T18:00',
    seededServices.connection.exportFile(),
  );
  for (const [path, bytes] of seededServices.fileStore.files)
    services.fileStore.files.set(path, bytes);
  const injector = new FaultInjector();
  const runtime = await launchApp(injector.wrapServices(services));
  runtime.store.dispatch(updateSettings({ onboarded: true, reminderLeadMin: 5 }));
  await Promise.all([runtime.persistor.flush(), runtime.waitForReconciliation()]);

  const processStop = injector.scheduleFault(type, stepIndex);
  const result = await Promise.race([operation(runtime.store.dispatch, services), processStop]);
  injector.stopProcess();
  // SQLite discards a killed process's open transaction. ROLLBACK fails when there is none.
  await services.connection.runScript('ROLLBACK').catch(noop);

  const { store } = await launchApp(services);
  // The Check-in screen owns the source photo, and keeps it for the restored draft.
  await services.fileStore.clearTemporaryFiles(['sourcePhoto']);
  return {
    stepName: injector.faultyStepName,
    didReportError: result?.error !== undefined,
    state: { ...(await readDataSnapshot(services)), settings: store.getState().settings },
    orphans: [
      ...(await listOrphanFiles(services)),
      ...(await readTable(services, 'PendingFileDeletion')),
    ],
  };
}

async function injectFaultAtEachStep(operation: Operation, type: FaultType) {
  const { state: oldState } = await runOperationAndRestart(() => Promise.resolve({}));
  const { state: newState } = await runOperationAndRestart(operation);
  expect(newState).not.toEqual(oldState);

  const outcomes = [];
  for (let stepIndex = 0; ; stepIndex += 1) {
    const { state, ...run } = await runOperationAndRestart(operation, type, stepIndex);
    if (run.stepName === null) return outcomes;
    outcomes.push({
      ...run,
      stepIndex,
      isOld: isEqual(state, oldState),
      isNew: isEqual(state, newState),
    });
  }
}

describe.each(Object.entries(OPERATIONS))('%s', (_, operation) => {
  it('leaves the state that it reported, and no orphan file, when any one step fails', async () => {
    const outcomes = await injectFaultAtEachStep(operation, 'fail');

    expect(outcomes.some((outcome) => outcome.didReportError)).toBe(true);
    expect(outcomes).toMatchObject(
      outcomes.map(({ didReportError }) => ({
        isOld: didReportError,
        isNew: !didReportError,
        orphans: [],
      })),
    );
  });

  it('switches from the old state to the new at one step, with no orphan file, when killed', async () => {
    const outcomes = await injectFaultAtEachStep(operation, 'stop');
    const commitIndex = outcomes.findLastIndex((outcome) => outcome.isOld);

    expect(commitIndex).toBeGreaterThan(0);
    expect(outcomes).toMatchObject(
      outcomes.map(({ stepIndex }) => ({
        isOld: stepIndex <= commitIndex,
        isNew: stepIndex > commitIndex,
        orphans: [],
      })),
    );
  });
});
