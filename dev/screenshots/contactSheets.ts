import sharp from 'sharp';

const PER_SHEET = 5;
const GAP = 12;

/** Lays pictures side by side, five to a sheet. */
export const writeContactSheets = async (
  pictures: string[],
  size: { width: number; height: number },
  pathWithoutEnding: string,
) => {
  for (let first = 0; first < pictures.length; first += PER_SHEET) {
    const row = pictures.slice(first, first + PER_SHEET);

    await sharp({
      create: {
        width: row.length * (size.width + GAP) + GAP,
        height: size.height + 2 * GAP,
        channels: 3,
        background: '#F1ECE4',
      },
    })
      .composite(
        row.map((input, place) => ({
          input,
          top: GAP,
          left: GAP + place * (size.width + GAP),
        })),
      )
      .toFile(`${pathWithoutEnding}-${first / PER_SHEET + 1}.png`);
  }
};
