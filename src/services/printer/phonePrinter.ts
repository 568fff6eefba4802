import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Printer } from './printer';

// Android takes its margins from the page's CSS. iOS takes them as an option, and must not get them twice.
const NO_CSS_MARGIN = '<style>@page { margin: 0 }</style>';

export const phonePrinter: Printer = {
  async sharePdf({ name, html, paper: { width, height, margin } }) {
    const { uri } = await printToFileAsync({
      html: Platform.OS === 'ios' ? html + NO_CSS_MARGIN : html,
      width,
      height,
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // The phone's text size must not reflow the page.
      textZoom: 100,
    });
    const named = new File(Paths.cache, name);
    await new File(uri).move(named, { overwrite: true });
    await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
