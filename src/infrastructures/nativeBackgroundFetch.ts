import NativeBackgroundFetch from 'react-native-background-fetch';

import type { BackgroundFetch } from '../clients/device';

export const nativeBackgroundFetch: BackgroundFetch = {
  register: async (task) => {
    const finishTask = (taskId: string): void => NativeBackgroundFetch.finish(taskId);
    const runTask = (taskId: string): Promise<void> => task().finally(() => finishTask(taskId));

    // Android runs the headless task after the app was terminated. iOS has no equivalent.
    NativeBackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? finishTask(taskId) : runTask(taskId),
    );
    await NativeBackgroundFetch.configure(
      { minimumFetchInterval: 15, stopOnTerminate: false, startOnBoot: true, enableHeadless: true },
      (taskId) => void runTask(taskId),
      finishTask,
    );
  },
};
