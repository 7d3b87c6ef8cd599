import sharp from 'sharp';

const BARS = '3211 2221 2122 1411 1132 1231 1114 1312 1213 3112'.split(' ');
const MIRRORED = '000000 001011 001101 001110 010011 011001 011100 010101 010110 011010'.split(' ');

/** A picture of a carton with this EAN-13 on its label. */
export function drawBarcode(ean13: string): Promise<Buffer> {
  const [first, ...digits] = [...ean13].map(Number);
  const widths = digits.map((digit, at) =>
    MIRRORED[first][at] === '1' ? [...BARS[digit]].reverse().join('') : BARS[digit],
  );
  let x = 215;
  const bars = [...['111', ...widths.slice(0, 6), '11111', ...widths.slice(6), '111'].join('')].map(
    (modules, index) => {
      const width = Number(modules) * 3;
      x += width;
      return index % 2 ? '' : `<rect x="${x - width}" y="410" width="${width}" height="120"/>`;
    },
  );
  const picture = `<svg xmlns="http://www.w3.org/2000/svg" width="720" height="960">
    <rect width="720" height="960" fill="#6b5b47"/>
    <rect x="165" y="380" width="385" height="200" rx="10" fill="white"/>${bars.join('')}
    <text x="358" y="560" font-size="24" font-family="monospace" text-anchor="middle">${ean13}</text>
  </svg>`;
  return sharp(Buffer.from(picture)).png().toBuffer();
}
