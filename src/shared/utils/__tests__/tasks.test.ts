import { installTestServices } from '../../../../dev/testing/testServices';
import { startTasks } from '../tasks';

const error = new Error('Task failure');

function throwError(): never {
  throw error;
}

beforeEach(() => void installTestServices());

test('a task that throws at start does not prevent the next from starting', () => {
  const startNextTask = jest.fn(() => jest.fn());

  startTasks([throwError, startNextTask]);

  expect(startNextTask).toHaveBeenCalled();
});

test('a task that throws at stop does not prevent the next from stopping', () => {
  const stopNextTask = jest.fn();
  const stopTasks = startTasks([() => throwError, () => stopNextTask]);

  stopTasks();

  expect(stopNextTask).toHaveBeenCalled();
});

test("a task's error is reported", () => {
  const { crashReporter } = installTestServices();

  startTasks([throwError]);

  expect(crashReporter.errors).toEqual([error]);
});
