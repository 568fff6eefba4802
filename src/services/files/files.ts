export interface PickedFile {
  name: string;
  bytes: number;
  text(): Promise<string>;
  /** Removes the app's own copy. */
  discard(): void;
}

export interface Files {
  /** Offers a JSON file through the share sheet. It also resolves when the person cancels. */
  share(name: string, text: string): Promise<void>;
  /** Null when the person cancels. */
  pick(): Promise<PickedFile | null>;
  /** Removes cached photos, PDFs and exports. */
  clearCache(): Promise<void>;
}
