import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const NAME = 'check-alerts';

// The shortest that Android allows. iOS takes it as the earliest, and chooses its own moment.
const INTERVAL_MINUTES = 15;

const { Success, Failed } = BackgroundTask.BackgroundTaskResult;

export const backgroundTask = {
  /** Call while the bundle loads, since the system may start the app for this alone. `run` gives true if it worked. */
  define: (run) => TaskManager.defineTask(NAME, async () => ((await run()) ? Success : Failed)),

  /** False in Expo Go and in iOS simulators. */
  isAvailable: async () => (await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Available,

  async start() {
    if (await this.isAvailable()) await BackgroundTask.registerTaskAsync(NAME, { minimumInterval: INTERVAL_MINUTES });
  },

  stop: () => BackgroundTask.unregisterTaskAsync(NAME),
};
