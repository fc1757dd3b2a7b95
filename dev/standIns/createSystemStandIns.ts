import type { Clients } from '../../src/clients/clients';

type SystemStandIns = {
  clients: Pick<Clients, 'backgroundFetch' | 'splashScreen'> & { links: Omit<Clients['links'], 'openUrl'> };
  /** Delivers `url` to the running app. */
  openLink(url: string): void;
  runBackgroundFetch(): Promise<void>;
};

/** Stands in for the operating system as the caller of the app. `initialLink` is a path such as `groups/<id>`. */
export function createSystemStandIns(initialLink: string | null): SystemStandIns {
  const linkListeners = new Set<(url: string) => void>();
  let backgroundTask: (() => Promise<void>) | undefined;

  return {
    clients: {
      backgroundFetch: {
        register: async (task) => {
          backgroundTask = task;
        },
      },
      links: {
        getInitialUrl: async () => initialLink && `skillyard://${initialLink}`,
        subscribe: (listener) => {
          linkListeners.add(listener);
          return () => void linkListeners.delete(listener);
        },
      },
      splashScreen: { hide: async () => undefined },
    },
    openLink: (url) => linkListeners.forEach((listener) => listener(url)),
    runBackgroundFetch: async () => backgroundTask?.(),
  };
}
