/** The moon over a wave, on a square of 100. The screens and the icon script both draw it. */
export const MARK = {
  moon: 'M52 12a22 22 0 1 0 21.5 27.5A18 18 0 0 1 52 12Z',
  waves: ['M12 70q9.5-9 19 0t19 0 19 0 19 0', 'M21.5 85q9.5-9 19 0t19 0 19 0'],
  strokeWidth: 6,
  moonColor: '#FEF3C7',
  waveColors: ['#FFFFFF', '#7DD3FC'],
};
