import { randomExponential, randomLcg, randomLogNormal } from 'd3-random';

const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

/** Random draws that repeat for the same whole-number seed. */
export function createChance(seed) {
  // Neighbouring whole seeds would start the generator at almost the same value.
  const source = randomLcg((seed * GOLDEN_RATIO) % 1);
  return {
    between: (low, high) => low + source() * (high - low),
    happens: (probability) => source() < probability,
    oneOf: (choices) => choices[Math.floor(source() * choices.length)],
    wait: (mean) => randomExponential.source(source)(1 / mean)(),
    around: (median, spread) => randomLogNormal.source(source)(Math.log(median), spread)(),
  };
}
