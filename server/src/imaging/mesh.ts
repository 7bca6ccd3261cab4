import type { Plane } from './frame.types.ts';
import { selectQuantile } from './statistics.ts';

const DEFAULT_SAMPLES_PER_AXIS = 11;

/** A mesh with one value per cell of about `cellSizePx`: the median of a grid of samples. */
export function measureCellMedians(
  { pixels, width, height }: Plane,
  cellSizePx: number,
  samplesPerAxis = DEFAULT_SAMPLES_PER_AXIS,
): Plane {
  const columnCount = Math.max(1, Math.round(width / cellSizePx));
  const rowCount = Math.max(1, Math.round(height / cellSizePx));
  const stepX = width / (columnCount * samplesPerAxis);
  const stepY = height / (rowCount * samplesPerAxis);
  const samples = new Float32Array(samplesPerAxis ** 2);

  const medians = new Float32Array(columnCount * rowCount).map(
    (_, cellIndex) => {
      const firstColumn = (cellIndex % columnCount) * samplesPerAxis + 0.5;
      const firstRow =
        Math.floor(cellIndex / columnCount) * samplesPerAxis + 0.5;
      for (let row = 0, count = 0; row < samplesPerAxis; row++) {
        const rowStart = Math.floor((firstRow + row) * stepY) * width;
        for (let column = 0; column < samplesPerAxis; column++) {
          samples[count++] =
            pixels[rowStart + Math.floor((firstColumn + column) * stepX)]!;
        }
      }
      return selectQuantile(samples, 0.5);
    },
  );
  return { pixels: medians, width: columnCount, height: rowCount };
}

/** For each pixel of an axis, the two nearest cells and its position between their centers. */
function mapPixelsToCells(pixelCount: number, cellCount: number) {
  const firstCells = new Int32Array(pixelCount);
  const fractions = new Float32Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) {
    const position = ((index + 0.5) * cellCount) / pixelCount - 0.5;
    const firstCell = Math.max(
      0,
      Math.min(cellCount - 2, Math.floor(position)),
    );
    firstCells[index] = firstCell;
    fractions[index] = position - firstCell;
  }
  return { firstCells, fractions, cellStep: Math.min(1, cellCount - 1) };
}

function subtractRow(
  row: Float32Array,
  levels: Float32Array,
  { firstCells, fractions, cellStep }: ReturnType<typeof mapPixelsToCells>,
): void {
  for (let x = 0; x < row.length; x++) {
    const cell = firstCells[x]!;
    const level = levels[cell]!;
    row[x]! -= level + (levels[cell + cellStep]! - level) * fractions[x]!;
  }
}

/** Subtracts, in place, a bilinear surface through the cell centers of `mesh`. */
export function subtractMesh(plane: Plane, mesh: Plane): void {
  const { pixels, width, height } = plane;
  const columns = mapPixelsToCells(width, mesh.width);
  const rows = mapPixelsToCells(height, mesh.height);
  const levels = new Float32Array(mesh.width);

  for (let y = 0; y < height; y++) {
    const upperStart = rows.firstCells[y]! * mesh.width;
    const lowerStart = upperStart + rows.cellStep * mesh.width;
    for (let cell = 0; cell < mesh.width; cell++) {
      const upper = mesh.pixels[upperStart + cell]!;
      levels[cell] =
        upper + (mesh.pixels[lowerStart + cell]! - upper) * rows.fractions[y]!;
    }
    subtractRow(pixels.subarray(y * width, (y + 1) * width), levels, columns);
  }
}
