export interface Printer {
  /** Offers a page of HTML as a PDF with this file name. */
  sharePdf(name: string, html: string): Promise<void>;
}
