import { createCoalescingRunner } from './createCoalescingRunner';

it('serves all requests made during a run with one run after it', async () => {
  const events: string[] = [];
  const runner = createCoalescingRunner(async () => {
    events.push('start');
    await new Promise(setImmediate);
    events.push('end');
  }, jest.fn());
  runner.requestRun();
  await Promise.resolve();

  runner.requestRun();
  runner.requestRun();
  await runner.waitForRuns();

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});
