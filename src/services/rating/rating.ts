export interface Rating {
  /** True when the store's page opened. */
  rate(): Promise<boolean>;
}
