import type { PushGateway } from '../gateways/pushGateway';

const lastTaskByGateway = new WeakMap<PushGateway, Promise<unknown>>();

/**
 * Runs `task` after all earlier tasks of `push`. The foreground poll and the background check thus
 * never read the same cursor, and a sign-out also clears what was being scheduled at the time.
 */
export function enqueueNotificationTask<Result>(
  push: PushGateway,
  task: () => Promise<Result>,
): Promise<Result> {
  const result = (lastTaskByGateway.get(push) ?? Promise.resolve()).then(task, task);
  lastTaskByGateway.set(push, result);
  return result;
}

/** For a task that the next launch or foreground repeats, so that a failure needs no message. */
export function enqueueRepeatedTask(push: PushGateway, task: () => Promise<void>): void {
  enqueueNotificationTask(push, task).catch((error: unknown) =>
    console.warn('A notification task failed', error),
  );
}
