import { runSearchInSlices } from './runSearchInSlices';

/** Each step takes one second on the fake clock, and so fills a whole time slice. */
function* createSlowSearch(onStep) {
  for (const stepName of ['first', 'second']) {
    onStep(stepName);
    jest.setSystemTime(Date.now() + 1000);
    yield;
  }
  return 'found';
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setTimeout'] }));
afterEach(() => jest.useRealTimers());

test('resolves to the value of the search', async () => {
  expect(await runSearchInSlices(createSlowSearch(jest.fn()))).toBe('found');
});

test('runs no step before the call returns', async () => {
  const onStep = jest.fn();
  const promise = runSearchInSlices(createSlowSearch(onStep));

  expect(onStep).not.toHaveBeenCalled();
  await promise;
});

test('lets other tasks run between two slices', async () => {
  const events = [];
  await runSearchInSlices(
    createSlowSearch(stepName => {
      events.push(stepName);
      setTimeout(() => events.push('task'), 0);
    }),
  );

  expect(events.slice(0, 3)).toEqual(['first', 'task', 'second']);
});

test('runs no further step once the signal is aborted', async () => {
  const controller = new AbortController();
  const onStep = jest.fn(() => controller.abort());

  await expect(runSearchInSlices(createSlowSearch(onStep), controller.signal)).rejects.toThrow('aborted');
  expect(onStep).toHaveBeenCalledTimes(1);
});

test('rejects with the error of a step', async () => {
  const search = createSlowSearch(() => {
    throw new RangeError('invalid input');
  });

  await expect(runSearchInSlices(search)).rejects.toThrow('invalid input');
});
