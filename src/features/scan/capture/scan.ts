import { hasText, type Reading } from '../../../core/recognition';
import { observable, type Observable } from '../../../runtime/observable';
import type { Photo, Scanner } from '../../../services/scanner/scanner';

export type Problem = 'noText' | 'notImage' | 'failed' | 'cameraDenied' | 'cameraFailed' | 'nothingFound';

export type ScanState<Found> =
  | { step: 'choosing'; problem?: Problem }
  | { step: 'camera' }
  | { step: 'reading'; photo?: Photo; progress: number }
  | { step: 'read'; photo: Photo; found: Found };

export interface Scan<Found> {
  state: Observable<ScanState<Found>>;
  openCamera(): Promise<void>;
  readShot(take: () => Promise<string>): Promise<void>;
  readFromGallery(): Promise<void>;
  /** Stops any reading, deletes the photo and returns to the first step. */
  reset(problem?: Problem): void;
}

/** The way from a photo to what `find` makes of its text, which is null when there is nothing of use. */
export function createScan<Found>(
  { camera, photos, recognizer }: Scanner,
  find: (reading: Reading) => Found | null,
): Scan<Found> {
  const state = observable<ScanState<Found>>({ step: 'choosing' });
  let attempt = new AbortController();

  function reset(problem?: Problem): void {
    attempt.abort();
    attempt = new AbortController();
    state.set({ step: 'choosing', problem });
  }

  async function read(uri: string, signal: AbortSignal): Promise<Problem | undefined> {
    const show = (next: ScanState<Found>): void => void (signal.aborted || state.set(next));
    show({ step: 'reading', progress: 0 });
    const photo = await photos.scale(uri).catch(() => null);
    photos.discard(uri);
    if (!photo) return 'notImage';
    if (signal.aborted) return void photos.discard(photo.uri);
    signal.addEventListener('abort', () => photos.discard(photo.uri));

    const onProgress = (progress: number): void => show({ step: 'reading', photo, progress });
    onProgress(0);
    const reading = await recognizer.read(photo, { signal, onProgress });
    const found = find(reading);
    if (found === null) return hasText(reading) ? 'nothingFound' : 'noText';
    show({ step: 'read', photo, found });
  }

  async function readFrom(source: () => Promise<string | null>, ifRefused: Problem): Promise<void> {
    const { signal } = attempt;
    const problem = await source().then(
      (uri) => (uri ? read(uri, signal).catch((): Problem => 'failed') : undefined),
      () => ifRefused,
    );
    if (problem && !signal.aborted) reset(problem);
  }

  return {
    state,
    reset,
    openCamera: () =>
      camera.allowed().then(
        (allowed) => (allowed ? state.set({ step: 'camera' }) : reset('cameraDenied')),
        () => reset('cameraFailed'),
      ),
    readShot: (take) => readFrom(take, 'cameraFailed'),
    readFromGallery: () => readFrom(photos.pick, 'notImage'),
  };
}
