import { PNG } from 'pngjs';

/** Returns the mean red, green and blue of each cell of a grid laid over the image. */
function getCellColors(image, columnCount, rowCount) {
  const cells = Array.from({ length: columnCount * rowCount }, () => ({
    sums: [0, 0, 0],
    pixelCount: 0,
  }));
  for (let y = 0; y < image.height; y += 1) {
    const rowIndex = Math.floor((y * rowCount) / image.height);
    for (let x = 0; x < image.width; x += 1) {
      const cell = cells[rowIndex * columnCount + Math.floor((x * columnCount) / image.width)];
      const offset = 4 * (y * image.width + x);
      for (let channel = 0; channel < 3; channel += 1) {
        cell.sums[channel] += image.data[offset + channel];
      }
      cell.pixelCount += 1;
    }
  }
  return cells.flatMap(({ sums, pixelCount }) => sums.map((sum) => sum / pixelCount));
}

/**
 * Returns the largest difference in one channel of one cell, from 0 to 255, between two 9:16 PNGs
 * of any sizes. A cell is about as large as a letter of the legend, so antialiasing averages out.
 */
export function getPosterDifference(firstPng, secondPng) {
  const [firstColors, secondColors] = [firstPng, secondPng].map((png) =>
    getCellColors(PNG.sync.read(png), 36, 64),
  );
  return Math.max(...firstColors.map((value, index) => Math.abs(value - secondColors[index])));
}

/** Counts the pixels that are lit in a blue subject's colour or a tint of it. */
export function countBluePixels(png) {
  const { data } = PNG.sync.read(png);
  let pixelCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    if (data[offset + 2] > 200 && data[offset + 2] - data[offset] > 60) pixelCount += 1;
  }
  return pixelCount;
}
