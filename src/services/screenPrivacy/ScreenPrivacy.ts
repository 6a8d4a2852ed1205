export type ScreenPrivacy = {
  /** Hides the app's snapshot in the app switcher. On Android this also blocks screenshots. */
  setSnapshotHidden(isHidden: boolean): Promise<void>;
};
