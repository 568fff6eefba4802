// Draws every icon from the one mark: npm run icons
import sharp from 'sharp';
import { MARK } from '../src/design/mark';

interface Icon {
  size: number;
  /** The share of the square that the mark fills. */
  scale: number;
  sea?: boolean;
  white?: boolean;
}

const ICONS: Record<string, Icon> = {
  'assets/icon.png': { size: 1024, scale: 0.74, sea: true },
  'dev/public/favicon.ico': { size: 48, scale: 0.9, sea: true },
  'assets/icon-foreground.png': { size: 1024, scale: 0.52 },
  'assets/icon-monochrome.png': { size: 1024, scale: 0.52, white: true },
  'assets/splash.png': { size: 512, scale: 1 },
  'assets/notification.png': { size: 96, scale: 1, white: true },
};

const SEA = `<linearGradient id="sea" x2="0" y2="1"><stop stop-color="#075985"/><stop offset="1" stop-color="#0284C7"/></linearGradient>
  <rect width="100" height="100" fill="url(#sea)"/>`;

function svgOf({ size, scale, sea, white }: Icon): string {
  const waves = MARK.waves.map(
    (wave, index) =>
      `<path d="${wave}" fill="none" stroke="${white ? '#FFF' : MARK.waveColors[index]}" stroke-width="${MARK.strokeWidth}" stroke-linecap="round"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${sea ? SEA : ''}
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
      <path d="${MARK.moon}" fill="${white ? '#FFF' : MARK.moonColor}"/>${waves.join('')}
    </g></svg>`;
}

for (const [path, icon] of Object.entries(ICONS)) {
  const image = sharp(Buffer.from(svgOf(icon)));
  void (icon.sea ? image.removeAlpha() : image).png().toFile(path);
}
