/**
 * Resamples a QR code on a curved or creased surface. Edges occur only at module boundaries, so the
 * phase of the edges near a module gives the local displacement of the grid.
 */
import { clamp, maxBy, range, sumBy } from 'es-toolkit';
import type { Position } from 'zxing-wasm/reader';
import { scaleImage } from '../imaging/filters';
import type { GrayImage } from '../imaging/grayscale';

const SAMPLES_PER_MODULE = 6;
const SAMPLE_ANGLES = range(SAMPLES_PER_MODULE).map(
  (step) => (2 * Math.PI * (step + 0.5)) / SAMPLES_PER_MODULE,
);
const SAMPLE_COSINES = SAMPLE_ANGLES.map(Math.cos);
const SAMPLE_SINES = SAMPLE_ANGLES.map(Math.sin);
const OUTPUT_PIXELS_PER_MODULE = 4;
const QUIET_ZONE = 3;
/** The modules per side of QR versions 1 to 40. */
const MIN_DIMENSION = 21;
const DIMENSIONS = range(MIN_DIMENSION, 178, 4);
const DIMENSION_SEARCH_ROWS = 24;
/** In modules. A small sigma follows a crease, and a large one tolerates more noise. */
const SMOOTHING_SIGMAS = [1.2, 2, 0.8];

/** Returns the brightness at code coordinates `u` and `v`, each from 0 to 1. */
type Sampler = (u: number, v: number) => number;

/** One vector per module, in row-major order. Its angle is the phase of the edges there. */
interface PhaseField {
  cos: Float32Array;
  sin: Float32Array;
}

const interpolate = (a: number, b: number, fraction: number) => a + (b - a) * fraction;

const sumValues = (values: Float32Array) => values.reduce((sum, value) => sum + value, 0);

/** Returns the bilinear map from code coordinates to the pixel coordinate on `axis`. */
function createAxisMap(position: Position, axis: 'x' | 'y', length: number) {
  // Read once, because a computed property access would dominate the sampling loop.
  const topLeft = position.topLeft[axis];
  const topRight = position.topRight[axis];
  const bottomLeft = position.bottomLeft[axis];
  const bottomRight = position.bottomRight[axis];
  return (u: number, v: number) => {
    const top = interpolate(topLeft, topRight, u);
    const bottom = interpolate(bottomLeft, bottomRight, u);
    return clamp(interpolate(top, bottom, v) - 0.5, 0, length - 1.001);
  };
}

function createSampler({ width, height, pixels }: GrayImage, position: Position): Sampler {
  const getX = createAxisMap(position, 'x', width);
  const getY = createAxisMap(position, 'y', height);
  const sampleRow = (index: number, fraction: number) =>
    interpolate(pixels[index] ?? 0, pixels[index + 1] ?? 0, fraction);

  return (u, v) => {
    const x = getX(u, v);
    const y = getY(u, v);
    const column = Math.floor(x);
    const row = Math.floor(y);
    const index = row * width + column;
    return interpolate(sampleRow(index, x - column), sampleRow(index + width, x - column), y - row);
  };
}

/** Measures the edges along the `u` axis, in `rowCount` evenly spaced rows. */
function measurePhases(sample: Sampler, dimension: number, rowCount = dimension): PhaseField {
  const cos = new Float32Array(dimension * rowCount);
  const sin = new Float32Array(dimension * rowCount);
  const sampleCount = dimension * SAMPLES_PER_MODULE;
  for (let row = 0; row < rowCount; row++) {
    const v = (row + 0.5) / rowCount;
    let previous = sample(0, v);
    for (let step = 0; step < sampleCount; step++) {
      const current = sample((step + 1) / sampleCount, v);
      const energy = (current - previous) ** 2;
      const index = row * dimension + Math.floor(step / SAMPLES_PER_MODULE);
      cos[index] = (cos[index] ?? 0) + energy * (SAMPLE_COSINES[step % SAMPLES_PER_MODULE] ?? 0);
      sin[index] = (sin[index] ?? 0) + energy * (SAMPLE_SINES[step % SAMPLES_PER_MODULE] ?? 0);
      previous = current;
    }
  }
  return { cos, sin };
}

/** Scores the phase coherence within each third of a row, which tolerates gradual drift. */
function scoreDimension(sample: Sampler, dimension: number): number {
  const { cos, sin } = measurePhases(sample, dimension, DIMENSION_SEARCH_ROWS);
  const coherence = sumBy(range(3 * DIMENSION_SEARCH_ROWS), (segment) => {
    const start = Math.round((segment * dimension) / 3);
    const end = Math.round(((segment + 1) * dimension) / 3);
    return Math.hypot(sumValues(cos.subarray(start, end)), sumValues(sin.subarray(start, end)));
  });
  // Compensates for the smaller differences between samples that are closer together.
  return coherence * dimension;
}

function estimateDimension(samplers: Sampler[], maxDimension: number): number {
  const candidates = DIMENSIONS.filter((dimension) => dimension < maxDimension);
  const getScore = (dimension: number) =>
    sumBy(samplers, (sample) => scoreDimension(sample, dimension));
  return maxBy(candidates, getScore) ?? MIN_DIMENSION;
}

/** Gaussian smoothing of a square matrix. */
function smoothMatrix(matrix: Float32Array, dimension: number, sigma: number): Float32Array {
  const radius = Math.ceil(2.5 * sigma);
  const offsets = range(-radius, radius + 1);
  const smoothAndTranspose = (input: Float32Array) =>
    input.map((_, index) => {
      const rowStart = (index % dimension) * dimension;
      const row = input.subarray(rowStart, rowStart + dimension);
      const column = Math.floor(index / dimension);
      return sumBy(
        offsets,
        (offset) => (row[column + offset] ?? 0) * Math.exp(-0.5 * (offset / sigma) ** 2),
      );
    });
  return smoothAndTranspose(smoothAndTranspose(matrix));
}

/**
 * Returns the displacement of each module, in modules, by quality-guided phase unwrapping. It starts
 * at the center of the top left finder pattern and visits the strongest edges first.
 */
function unwrapPhases(phases: PhaseField, dimension: number, sigma: number): Float32Array {
  const cos = smoothMatrix(phases.cos, dimension, sigma);
  const sin = smoothMatrix(phases.sin, dimension, sigma);
  const displacements = new Float32Array(cos.length).fill(NaN);
  /** Sorted by ascending magnitude. */
  const queue: { index: number; magnitude: number }[] = [];

  function visitModule(index: number, neighborDisplacement: number) {
    if (!Number.isNaN(displacements[index])) return;
    const phase = Math.atan2(sin[index] ?? 0, cos[index] ?? 0) / (2 * Math.PI);
    const magnitude = Math.hypot(sin[index] ?? 0, cos[index] ?? 0);
    displacements[index] = phase + Math.round(neighborDisplacement - phase);
    const queueIndex = queue.findLastIndex((entry) => entry.magnitude < magnitude) + 1;
    queue.splice(queueIndex, 0, { index, magnitude });
  }

  visitModule(3 * dimension + 3, 0);
  for (let entry = queue.pop(); entry; entry = queue.pop()) {
    const { index } = entry;
    const displacement = displacements[index] ?? 0;
    const column = index % dimension;
    if (column > 0) visitModule(index - 1, displacement);
    if (column < dimension - 1) visitModule(index + 1, displacement);
    visitModule(index - dimension, displacement);
    visitModule(index + dimension, displacement);
  }
  return displacements;
}

/** Yields candidate flat images of the code at `position`. The caller validates each by decoding it. */
export function* dewarpCode(image: GrayImage, position: Position): Generator<GrayImage> {
  const { topLeft, topRight } = position;
  const sample = createSampler(image, position);
  const axisSamplers: Sampler[] = [sample, (u, v) => sample(v, u)];
  const widthInPixels = Math.hypot(topRight.x - topLeft.x, topRight.y - topLeft.y);
  const dimension = estimateDimension(axisSamplers, widthInPixels / 2);
  const phaseFields = axisSamplers.map((sampler) => measurePhases(sampler, dimension));
  const side = dimension + 2 * QUIET_ZONE;

  for (const sigma of SMOOTHING_SIGMAS) {
    const [offsetsX, offsetsY] = phaseFields.map((field) => unwrapPhases(field, dimension, sigma));
    const pixels = new Uint8ClampedArray(side * side).fill(255);
    for (let row = 0; row < dimension; row++) {
      for (let column = 0; column < dimension; column++) {
        pixels[(row + QUIET_ZONE) * side + column + QUIET_ZONE] = sample(
          (column + 0.5 + (offsetsX?.[row * dimension + column] ?? 0)) / dimension,
          (row + 0.5 + (offsetsY?.[column * dimension + row] ?? 0)) / dimension,
        );
      }
    }
    yield scaleImage({ width: side, height: side, pixels }, OUTPUT_PIXELS_PER_MODULE);
  }
}
