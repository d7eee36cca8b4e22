import { createTestServices, type TestServices } from '@dev/testing/createTestServices';
import { pressButton } from '@dev/testing/pressButton';
import { renderScreen } from '@dev/testing/renderScreen';
import { checkInAtStart, createBlock, getBlock } from '@dev/testing/scheduleHelpers';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { AppState } from 'react-native';

import { createEmptyDraft, setStoredDraft } from '@/lib/checkIns/draft';
import type { AppRuntime } from '@/store/createRuntime';
import { refreshApp } from '@/store/refreshApp';

const mockGetPermission = jest.fn();
jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  useCameraPermissions: jest
    .requireActual('expo')
    .createPermissionHook({ getMethod: () => mockGetPermission() }),
}));

const REFLECTION = 'Chapter 2';

let services: TestServices;
let occurrenceId: string;

beforeEach(async () => {
  services = await createTestServices('2027-02-01T09:05');
  await createBlock(services);
  occurrenceId = (await getBlock(services, 'Study', '2027-02-01')).id;
  setCameraPermission('granted');
});

function setCameraPermission(status: string, canAskAgain = true) {
  const permission = { status, canAskAgain, granted: status === 'granted', expires: 'never' };
  mockGetPermission.mockResolvedValue(permission);
}

function renderCheckIn() {
  return renderScreen(services, `/check-in/${occurrenceId}`);
}

async function fillForm() {
  services.photoPicker.selectedUri = services.fileStore.createTemporaryFile(new Uint8Array(1));
  fireEvent.changeText(await screen.findByLabelText('Reflection'), REFLECTION);
  await pressButton('Gallery');
  await screen.findByLabelText('Your photo');
}

async function expectFilledForm() {
  expect(await screen.findByDisplayValue(REFLECTION)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
}

async function advanceClock({ store }: AppRuntime, dateTime: string) {
  services.clock.setTime(dateTime);
  await act(() => store.dispatch(refreshApp()));
}

describe('window', () => {
  it('shows the form once the block starts', async () => {
    services.clock.setTime('2027-02-01T08:55');
    const runtime = await renderCheckIn();
    await screen.findByText('Opens at 09:00');

    await advanceClock(runtime, '2027-02-01T09:00');

    expect(await screen.findByText('open until 11:00')).toBeOnTheScreen();
  });

  it('keeps the photo and text when it closes before the save', async () => {
    const runtime = await renderCheckIn();
    await fillForm();

    await advanceClock(runtime, '2027-02-01T11:01');
    await pressButton('Save check-in');

    await screen.findByText('Check-in for this block has closed.');
    await expectFilledForm();
  });
});

describe('camera', () => {
  it.each(['granted', 'undetermined'])('requires a photo when permission is %s', async (status) => {
    setCameraPermission(status);
    await renderCheckIn();
    await screen.findByRole('button', { name: 'Gallery' });
    fireEvent.changeText(await screen.findByLabelText('Reflection'), REFLECTION);

    await pressButton('Save check-in');

    expect(await screen.findByText('Add a photo to check in.')).toBeOnTheScreen();
    expect(screen.queryByText('Save without a photo')).toBeNull();
  });

  it('opens the system settings when the OS no longer prompts', async () => {
    setCameraPermission('denied', false);
    await renderCheckIn();

    await pressButton('Open settings');

    expect(services.notifier.systemSettingsOpenCount).toBe(1);
  });

  it('starts on return to the foreground with a new permission', async () => {
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    setCameraPermission('denied', false);
    await renderCheckIn();
    await screen.findByText('The camera is off');

    setCameraPermission('granted');
    await act(async () =>
      addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
    );

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('offers a text-only check-in after a mount error', async () => {
    await renderCheckIn();
    await screen.findByRole('button', { name: 'Take photo' });

    fireEvent(screen.UNSAFE_getByType(CameraView), 'mountError');

    expect(await screen.findByText('Save without a photo')).toBeOnTheScreen();
  });
});

describe('draft', () => {
  it.each([
    ['a retake', ['Retake']],
    ['a save', ['Save check-in']],
    ['a discard', ['Close', 'Discard']],
  ])('deletes the temporary photo after %s', async (_, buttonNames) => {
    await renderCheckIn();
    await fillForm();

    for (const name of buttonNames) await pressButton(name);

    await waitFor(() => expect(services.fileStore.temporaryFiles.size).toBe(0));
  });

  it('saves the square crop', async () => {
    await renderCheckIn();
    await fillForm();
    fireEvent.press(screen.getByRole('switch', { name: 'Square' }));

    await pressButton('Save check-in');

    await screen.findByText('Checked in. Your streak has begun.');
    expect(services.imageProcessor.requestedOptions[0]).toMatchObject({ cropToSquare: true });
  });

  it('saves once for two presses', async () => {
    await renderCheckIn();
    await fillForm();
    const saveButton = screen.getByRole('button', { name: 'Save check-in' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await screen.findByText('Checked in. Your streak has begun.');
    expect(services.imageProcessor.requestedOptions).toMatchObject([
      { maxEdgeLength: 1600 },
      { maxEdgeLength: 320 },
    ]);
    expect(services.haptics.playedFeedback).toEqual(['success']);
  });

  it('keeps a reflection of 281 characters and disables Save', async () => {
    const reflection = 'a'.repeat(281);
    await renderCheckIn();

    fireEvent.changeText(await screen.findByLabelText('Reflection'), reflection);

    await screen.findByText('Remove 1 character to save.');
    expect(screen.getByDisplayValue(reflection)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save check-in' })).toBeDisabled();
  });

  it('offers Challenges when its save completes them', async () => {
    await createBlock(services, { taskName: 'Shift', startMin: 0, endMin: 420 });
    await createBlock(services, { taskName: 'Run', startMin: 420, endMin: 480 });
    await checkInAtStart(services, 'Shift', '2027-02-01');
    await checkInAtStart(services, 'Run', '2027-02-01');
    services.clock.setTime('2027-02-01T09:05');
    await renderCheckIn();
    await fillForm();

    await pressButton('Save check-in');

    expect(await screen.findByText(/All three challenges are complete/)).toBeOnTheScreen();
  });

  it('keeps its values while a reminder opens another block', async () => {
    await createBlock(services, { taskName: 'Piano', startMin: 600, endMin: 660 });
    const pianoBlock = await getBlock(services, 'Piano', '2027-02-01');
    await renderCheckIn();
    await fillForm();

    act(() => services.notifier.openNotification(pianoBlock.id));
    await screen.findByText('Opens at 10:00');
    await pressButton('Close');

    await expectFilledForm();
  });

  it('reopens at launch after Android destroyed the activity during the gallery', async () => {
    const draft = { ...createEmptyDraft(occurrenceId), reflection: REFLECTION };
    await setStoredDraft(services.connection, draft);
    services.photoPicker.pendingUri = services.fileStore.createTemporaryFile(new Uint8Array(1));

    await renderScreen(services, '/');

    await expectFilledForm();
  });
});
