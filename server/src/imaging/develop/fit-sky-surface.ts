import { CholeskyDecomposition, Matrix } from 'ml-matrix';

import type { Plane } from '../frame.types.ts';
import { selectQuantile } from '../statistics.ts';

const ITERATION_COUNT = 12;
const REJECTION_SIGMA = 1.5;
/** Share of Gaussian residuals within one standard deviation. */
const ONE_SIGMA_QUANTILE = 0.68;
/** Terms above this degree are penalized, so the surface stays smooth across masked objects. */
const UNPENALIZED_DEGREE = 2;
const BENDING_PENALTY = 1e-6;
/** Keeps the equations solvable for a mesh with fewer cells than terms. */
const MIN_PENALTY = 1e-9;

export interface SkyMesh extends Plane {
  /** Standard deviation of a cell of empty sky. */
  cellNoise: number;
}

interface Term {
  degreeX: number;
  degreeY: number;
}

interface NormalEquations {
  matrix: Float64Array[];
  vector: Float64Array;
}

/**
 * Fits a polynomial of `degree` to the lower envelope of `mesh`: objects only add light, so
 * cells well above the surface are rejected and the fit is repeated. Cells where
 * `objectMask` is not 0 never take part.
 */
export function fitSkySurface(
  mesh: SkyMesh,
  degree: number,
  objectMask?: Float32Array,
): Float32Array {
  const terms = listTerms(degree);
  const basis = evaluateBasis(mesh, terms);
  const equations = createEquations(terms, mesh.pixels.length);
  const weights = new Uint8Array(mesh.pixels.length);
  let surface = mesh.pixels;
  let maxResidual = Infinity;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    mesh.pixels.forEach((value, cell) => {
      const weight =
        !objectMask?.[cell] && value - surface[cell]! <= maxResidual ? 1 : 0;
      if (weight !== weights[cell]) {
        addObservation(equations, basis[cell]!, value, weight - weights[cell]!);
        weights[cell] = weight;
      }
    });
    surface = solveSurface(equations, basis);
    const deviations = mesh.pixels
      .map((value, cell) => Math.abs(value - surface[cell]!))
      .filter((_, cell) => weights[cell] === 1);
    maxResidual =
      REJECTION_SIGMA *
      Math.max(mesh.cellNoise, selectQuantile(deviations, ONE_SIGMA_QUANTILE));
  }
  return surface;
}

function listTerms(degree: number): Term[] {
  const terms: Term[] = [];
  for (let degreeX = 0; degreeX <= degree; degreeX++) {
    for (let degreeY = 0; degreeX + degreeY <= degree; degreeY++) {
      terms.push({ degreeX, degreeY });
    }
  }
  return terms;
}

/**
 * Chebyshev polynomials, per cell. They resolve most detail near the edges, where vignetting
 * and amplifier glow are, and least in the center, where the target is.
 */
function evaluateBasis(
  { width, height }: Plane,
  terms: Term[],
): Float64Array[] {
  const evaluateAxis = (cellCount: number, axis: keyof Term) =>
    Array.from({ length: cellCount }, (_, index) => {
      const angle = Math.acos((2 * index + 1) / cellCount - 1);
      return Float64Array.from(terms, (term) => Math.cos(term[axis] * angle));
    });
  const columns = evaluateAxis(width, 'degreeX');
  return evaluateAxis(height, 'degreeY').flatMap((row) =>
    columns.map((column) => column.map((value, term) => value * row[term]!)),
  );
}

function createEquations(terms: Term[], cellCount: number): NormalEquations {
  const matrix = terms.map(({ degreeX, degreeY }, index) => {
    const excessDegree = Math.max(0, degreeX + degreeY - UNPENALIZED_DEGREE);
    const row = new Float64Array(terms.length);
    row[index] =
      cellCount * (MIN_PENALTY + BENDING_PENALTY * excessDegree ** 4);
    return row;
  });
  return { matrix, vector: new Float64Array(terms.length) };
}

/** A `weight` of -1 removes an observation that was added before. */
function addObservation(
  { matrix, vector }: NormalEquations,
  termValues: Float64Array,
  value: number,
  weight: number,
): void {
  for (let rowIndex = 0; rowIndex < termValues.length; rowIndex++) {
    const weightedTerm = weight * termValues[rowIndex]!;
    const row = matrix[rowIndex]!;
    vector[rowIndex]! += weightedTerm * value;
    for (let column = 0; column < termValues.length; column++) {
      row[column]! += weightedTerm * termValues[column]!;
    }
  }
}

function solveSurface(
  { matrix, vector }: NormalEquations,
  basis: Float64Array[],
): Float32Array {
  const coefficients = new CholeskyDecomposition(new Matrix(matrix))
    .solve(Matrix.columnVector(vector))
    .to1DArray();
  return Float32Array.from(basis, (termValues) => {
    let sum = 0;
    for (let term = 0; term < termValues.length; term++) {
      sum += termValues[term]! * coefficients[term]!;
    }
    return sum;
  });
}
