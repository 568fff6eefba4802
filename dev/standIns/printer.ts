import type { Printer } from '../../src/services/printer/printer';

/** Opens the page in a new tab, from where the browser prints it or saves it as a PDF. */
export const browserPrinter: Printer = {
  async sharePdf({ html }) {
    const tab = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    if (!tab) throw new Error('The browser blocked the new tab');
    tab.addEventListener('load', () => tab.print());
  },
};
