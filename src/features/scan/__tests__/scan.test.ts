import { createScan } from '../capture/scan';

const gives = (text) => async () => ({ text, doubtful: [] });

/** A scan over a cache of file names. `duringScale` runs while the copy is being made. */
function start(read, duringScale = () => {}) {
  const cache = new Set();
  const add = (uri) => cache.add(uri) && uri;
  const photos = {
    pick: async () => add('picked'),
    async scale() {
      duringScale();
      return { uri: add('scaled'), width: 1500, height: 2000 };
    },
    discard: (uri) => cache.delete(uri),
  };
  const scan = createScan({ photos, recognizer: { read } }, ({ text }) =>
    text.includes('mg') ? text : null,
  );
  return { scan, files: () => [...cache] };
}

const fail = () => {
  throw new Error('Broken');
};

test('only the scaled photo is kept, and only until the scan is left', async () => {
  const { scan, files } = start(gives('Ramipril 5 mg'));
  await scan.readFromGallery();
  expect(scan.state.get()).toMatchObject({ step: 'read', found: 'Ramipril 5 mg' });
  expect(files()).toEqual(['scaled']);
  scan.reset();
  expect(files()).toEqual([]);
});

test.each([
  ['noText', gives('| .'), undefined],
  ['nothingFound', gives('Shopping list'), undefined],
  ['failed', fail, undefined],
  ['notImage', gives(''), fail],
])('the problem %s leaves no photo behind', async (problem, read, duringScale) => {
  const { scan, files } = start(read, duringScale);
  await scan.readFromGallery();
  expect(scan.state.get()).toEqual({ step: 'choosing', problem });
  expect(files()).toEqual([]);
});

test('a reading that ends after Cancel changes nothing', async () => {
  const { scan, files } = start((_photo, { onProgress }) => {
    scan.reset();
    onProgress(0.9);
    return gives('Ramipril 5 mg')();
  });
  await scan.readFromGallery();
  expect(scan.state.get()).toEqual({ step: 'choosing' });
  expect(files()).toEqual([]);
});

test('Cancel while the photo is being scaled deletes it unread', async () => {
  const read = jest.fn();
  const { scan, files } = start(read, () => scan.reset());
  await scan.readFromGallery();
  expect(read).not.toHaveBeenCalled();
  expect(files()).toEqual([]);
});
