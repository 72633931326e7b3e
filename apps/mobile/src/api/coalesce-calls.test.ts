import { coalesceCalls } from './coalesce-calls';

test('runs the task once more for any number of calls during a run', async () => {
  const task = jest.fn().mockResolvedValue(undefined);
  const runTask = coalesceCalls(task);

  await Promise.all([runTask(), runTask(), runTask(), runTask()]);

  expect(task).toHaveBeenCalledTimes(2);
});
