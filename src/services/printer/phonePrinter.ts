import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { Printer } from './printer';

export const phonePrinter: Printer = {
  async sharePdf(name, html) {
    const { uri } = await printToFileAsync({ html });
    const named = new File(Paths.cache, name);
    await new File(uri).move(named, { overwrite: true });
    await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
