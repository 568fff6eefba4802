import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { createRef, useImperativeHandle, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TesseractOutputs } from '../readInTurn';
import type { ReadOptions } from '../scanner';
import { TESSERACT_FILES, type TesseractFile } from './files';
import TesseractPage from './TesseractPage';

interface Job extends Pick<ReadOptions, 'onProgress'> {
  photoUri: string;
  resolve(output: TesseractOutputs): void;
  reject(error: Error): void;
}

const host = createRef<(job: Job) => void>();

/** Needs a mounted `WebViewHost`, which serves one photo. Unmounting it stops the work and frees the memory. */
export function readInWebView(
  photoUri: string,
  { signal, onProgress }: ReadOptions,
): Promise<TesseractOutputs> {
  return new Promise((resolve, reject) => {
    if (!host.current) throw new Error('No WebViewHost is mounted');
    signal.addEventListener('abort', () => reject(new Error('Cancelled')));
    host.current({ photoUri, onProgress, resolve, reject });
  });
}

async function uriOf(name: TesseractFile): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(TESSERACT_FILES[name]).downloadAsync();
  return localUri ?? uri;
}

export function WebViewHost(): ReactNode {
  const [job, setJob] = useState<Job | null>(null);
  useImperativeHandle(host, () => setJob, []);
  if (!job) return null;

  const crashed = (): void => job.reject(new Error('The web view was stopped'));
  return (
    <View aria-hidden style={styles.unseen}>
      <TesseractPage
        dom={{ onContentProcessDidTerminate: crashed, onRenderProcessGone: crashed }}
        load={async (name) => new File(name === 'photo' ? job.photoUri : await uriOf(name)).base64()}
        onProgress={job.onProgress}
        onRead={job.resolve}
        onError={(message) => job.reject(new Error(message))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
