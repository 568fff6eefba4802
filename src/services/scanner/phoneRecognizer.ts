import TextRecognition, { TextRecognitionScript } from '@react-native-ml-kit/text-recognition';
import { readInTurn } from './readInTurn';
import type { TextRecognizer } from './scanner';
import { readInWebView, WebViewHost } from './tesseract/WebViewHost';

export const phoneRecognizer: TextRecognizer = {
  Host: WebViewHost,
  read({ uri }, options) {
    const { LATIN, CHINESE, JAPANESE, KOREAN } = TextRecognitionScript;
    return readInTurn(
      {
        mlKit: [LATIN, CHINESE, JAPANESE, KOREAN].map(
          (script) => () => TextRecognition.recognize(uri, script),
        ),
        tesseract: (ownOptions) => readInWebView(uri, ownOptions),
      },
      options,
    );
  },
};
