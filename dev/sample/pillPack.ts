import sharp from 'sharp';

const pills = Array.from({ length: 28 }, (_, index) => {
  const row = Math.floor(index / 7);
  const fill = row === 3 ? '#F6AE6B' : '#C5CFCF';
  return `<circle cx="${190 + (index % 7) * 70}" cy="${170 + row * 68}" r="24" fill="${fill}"/>`;
});

/** A drawing that stands in for a member's photo. */
export const drawPillPack = (): Promise<Buffer> =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="800" height="540">
      <rect width="800" height="540" fill="#D9C2A3"/>
      <g transform="rotate(-7 400 270)">
        <rect x="130" y="110" width="540" height="324" rx="32" fill="#F4F6F6"/>${pills.join('')}
      </g>
    </svg>`),
  )
    .jpeg()
    .toBuffer();
