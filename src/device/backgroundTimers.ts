import { AppRegistry, TurboModuleRegistry, type TurboModule } from 'react-native';

interface HeadlessTaskModule extends TurboModule {
  /** Also acquires a wake lock. */
  startTask(taskKey: string): void;
  releaseWakeLock(): void;
}

const TASK_KEY = 'backgroundTimers';

const headlessTaskModule = TurboModuleRegistry.get<HeadlessTaskModule>('HeadlessTask');
let pendingTask = Promise.resolve();
let finishTask: (() => void) | undefined;

AppRegistry.registerHeadlessTask(TASK_KEY, () => () => pendingTask);

/**
 * Keeps JavaScript timers running with the screen off, for tunnels and reroute retries. Android
 * runs them only while a headless task is pending. iOS needs no task, and has no such module.
 */
export function startBackgroundTimers(): void {
  stopBackgroundTimers();
  pendingTask = new Promise(resolve => {
    finishTask = resolve;
  });
  headlessTaskModule?.startTask(TASK_KEY);
}

export function stopBackgroundTimers(): void {
  finishTask?.();
  headlessTaskModule?.releaseWakeLock();
}
