export interface Biometrics {
  /** True when the device has a sensor with an enrolled face or fingerprint. */
  isAvailable(): Promise<boolean>;
  /** Returns false when the user cancels or is not recognized, and when the prompt cannot be shown. */
  authenticateUser(labels: { prompt: string; cancel: string }): Promise<boolean>;
}
