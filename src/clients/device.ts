export type Unsubscribe = () => void;

export type AppStateMonitor = {
  isActive(): boolean;
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
};

export type BackgroundFetch = {
  /** Asks the operating system to run `task` periodically while the app is not in the foreground. */
  register(task: () => Promise<void>): Promise<void>;
};

export type Clipboard = {
  copyText(text: string): void;
};

export type Connectivity = {
  /** Calls `listener` with the current state and after each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};

export type Links = {
  /** Returns the URL that launched the app. */
  getInitialUrl(): Promise<string | null | undefined>;
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Opens `url` in another app. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
};

export type PermissionName = 'camera' | 'microphone';

/** A `denied` permission can still be requested; a `blocked` one changes only in the system settings. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export type Permissions = {
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(page?: 'application' | 'notifications' | 'alarms'): Promise<void>;
};

export type SplashScreen = {
  hide(): Promise<void>;
};
