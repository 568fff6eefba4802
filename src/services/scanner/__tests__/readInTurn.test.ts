import { tableFrames, tesseractOutput } from '../../../core/recognition/__tests__/frames';
import { readInTurn } from '../readInTurn';

const mlKitGives =
  (...rows) =>
  async () => ({
    blocks: tableFrames(rows).map(({ text, corners }) => ({ lines: [{ text, cornerPoints: corners }] })),
  });
const options = (signal = new AbortController().signal) => ({ signal, onProgress() {} });
const broken = () => Promise.reject(new Error('No WebAssembly'));

const NOISE = mlKitGives(['Metformin 500 mg'], ['JSYI 32s Logs lie 2']);

test('a page that one script reads well comes back in rows and skips Tesseract', async () => {
  const tesseract = jest.fn();
  const korean = mlKitGives(
    ['처방전', '용법'],
    ['암로디핀정 5mg', '매일 아침 식후 복용'],
    ['라식스정 40mg', '하루 저녁 식전'],
  );
  const { text } = await readInTurn({ mlKit: [NOISE, korean], tesseract }, options());
  expect(text.split('\n')[1]).toContain('암로디핀정 5mg  매일');
  expect(tesseract).not.toHaveBeenCalled();
});

test.each([
  ['arabic', 'وصفة طبية قرص واحد مرتين يوميا'],
  ['thai', 'ใบสั่งยา รับประทานครั้งละ 1 เม็ด วันละ 2 ครั้ง'],
])('otherwise the %s reading can win', async (script, line) => {
  const noise = tesseractOutput('xq@40');
  const tesseract = async () => ({
    arabic: noise,
    thai: noise,
    english: noise,
    [script]: tesseractOutput(line),
  });
  expect((await readInTurn({ mlKit: [NOISE], tesseract }, options())).text).toBe(line);
});

test("when Tesseract cannot run, ML Kit's reading is kept with every line in doubt", async () => {
  const { doubtful } = await readInTurn({ mlKit: [NOISE], tesseract: broken }, options());
  expect(doubtful).toEqual(['Metformin 500 mg', 'JSYI 32s Logs lie 2']);
  await expect(readInTurn({ mlKit: [mlKitGives([''])], tesseract: broken }, options())).rejects.toThrow(
    'No WebAssembly',
  );
});

test('no pass starts after a cancel', async () => {
  const attempt = new AbortController();
  const later = jest.fn();
  const first = () => NOISE().finally(() => attempt.abort());
  await readInTurn({ mlKit: [first, later], tesseract: later }, options(attempt.signal));
  expect(later).not.toHaveBeenCalled();
});
