/** What a phone's system does to an app. The preview offers it to end-to-end tests as `window.previewControls`. */
export interface PreviewControls {
  /** Acts as a deep link that replaces the current screen. */
  openPath: (path: string) => void;
  setPushPermission: (
    permission: 'granted' | 'denied' | 'undetermined',
  ) => void;
}
