import { isInk } from '../image/gray';
import { evenLight } from '../image/light';
import { eraseRulings } from '../image/rulings';
import { level, tiltOf } from '../image/tilt';

const [WIDTH, HEIGHT] = [401, 300];

function draw(shadeAt) {
  const pixels = Uint8Array.from({ length: WIDTH * HEIGHT }, (_, at) =>
    shadeAt(at % WIDTH, Math.floor(at / WIDTH)),
  );
  return { width: WIDTH, height: HEIGHT, pixels };
}

/** Rows of 6 by 10 blocks stand for letters. */
const isLetter = (x, y) => x >= 60 && x < 340 && y >= 60 && y < 240 && x % 10 < 6 && y % 30 < 10;
const letters = () => draw((x, y) => (isLetter(x, y) ? 0 : 255));
const inkApart = (a, b) => a.pixels.filter((shade, at) => isInk(shade) !== isInk(b.pixels[at])).length;
const degrees = (radians) => (radians * 180) / Math.PI;

test('a hard shadow that is darker than the lit ink is lifted, and the print stays', () => {
  const shadowed = draw((x, y) => (isLetter(x, y) ? 90 : 240) * (x > 207 ? 0.35 : 1));
  expect(inkApart(evenLight(shadowed), letters())).toBe(0);
});

test.each([-20, -3, 0, 8])('a tilt of %d degrees is found and undone', (tilt) => {
  const [sin, cos] = [Math.sin((tilt * Math.PI) / 180), Math.cos((tilt * Math.PI) / 180)];
  const tilted = draw((x, y) => (isLetter(x * cos + y * sin, y * cos - x * sin) ? 0 : 255));
  expect(degrees(tiltOf(tilted))).toBeCloseTo(tilt, 0);
  expect(degrees(tiltOf(level(tilted)))).toBeCloseTo(0, 0);
});

test("a table's lines are erased, and its letters are not", () => {
  const ruled = draw((x, y) => (isLetter(x, y) || y % 30 === 20 || x === 40 || x === 360 ? 0 : 255));
  expect(inkApart(eraseRulings(ruled), letters())).toBe(0);
});
