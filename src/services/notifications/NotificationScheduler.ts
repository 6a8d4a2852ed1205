/** `requestable`: not granted, and the system still shows its prompt. `blocked`: it does not. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export type WeeklyNotification = {
  /** Scheduling an existing `id` replaces that notification. */
  id: string;
  title: string;
  /** Monday = 1. */
  isoWeekday: number;
  hour: number;
  minute: number;
};

export type NotificationScheduler = {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Creates or renames the Android channel, and enables display in the foreground. */
  configure(channelName: string): Promise<void>;
  schedule(notification: WeeklyNotification): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /** Cancels every scheduled notification and dismisses every delivered one. */
  clear(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(listener: () => void): () => void;
};
