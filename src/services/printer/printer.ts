/** In points, 72 to the inch. */
export interface Paper {
  width: number;
  height: number;
  margin: number;
}

export interface Printout {
  /** The file's name. */
  name: string;
  /** A whole document, whose `@page` rule matches `paper`. */
  html: string;
  paper: Paper;
}

export interface Printer {
  /** Offers the document as a PDF. */
  sharePdf(printout: Printout): Promise<void>;
}

const A4: Paper = { width: 595, height: 842, margin: 34 };
const LETTER: Paper = { width: 612, height: 792, margin: 30 };
const LETTER_REGIONS = /-(BZ|CA|CL|CO|CR|GT|MX|NI|PA|PH|PR|SV|US|VE)$/;

export function paperFor(locale: string): Paper {
  return LETTER_REGIONS.test(locale) ? LETTER : A4;
}
