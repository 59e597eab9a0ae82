export interface Biometrics {
  /** Returns whether the phone has an enrolled fingerprint or face. */
  isEnrolled(): Promise<boolean>;
  /** Shows the system's prompt, and returns whether any enrolled finger or face matched. */
  authenticateUser(prompt: { promptMessage: string; cancelLabel: string }): Promise<boolean>;
}

/** The system's list of recent apps, which shows a picture of the last screen. */
export interface AppSwitcher {
  hidePreview(): Promise<void>;
  showPreview(): Promise<void>;
}

export interface BiometricsServices {
  appSwitcher: AppSwitcher;
  biometrics: Biometrics;
}
