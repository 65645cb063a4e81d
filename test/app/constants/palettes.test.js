import { PALETTES } from '../../../app/constants/palettes';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const contrast = (pair) => Math.max(...pair.map(luminance)) / Math.min(...pair.map(luminance));

test.each(Object.entries(PALETTES))('all %s text reaches 4.5:1 on its grounds', (_, palette) => {
  const tones = Object.values(palette).filter((token) => token.tint);
  const grounds = [palette.page, palette.card, palette.panel, palette.control];
  const pairs = [
    ...[palette.ink, palette.muted, ...tones.map(({ text }) => text)].flatMap((text) =>
      grounds.map((ground) => [text, ground]),
    ),
    ...tones.flatMap(({ text, tint }) => [
      [text, tint],
      [palette.ink, tint],
      [palette.onFill, text],
    ]),
  ];
  expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
