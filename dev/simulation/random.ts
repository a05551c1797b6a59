import { randomLcg, randomNormal } from 'd3-random';

export interface Random {
  getUniform(min: number, max: number): number;
  getNormal(standardDeviation: number): number;
}

export function createRandom(seed: number): Random {
  // Consecutive LCG seeds give nearly equal first outputs; the golden ratio spreads them.
  const source = randomLcg((seed * 0.6180339887498949) % 1);
  const getStandardNormal = randomNormal.source(source)();
  return {
    getUniform: (min, max) => min + source() * (max - min),
    getNormal: (standardDeviation) => getStandardNormal() * standardDeviation,
  };
}
