import { randomLcg, randomNormal, randomPoisson } from 'd3-random';

export type Random = {
  drawUniform(): number;
  drawNormal(): number;
  drawPoisson(mean: number): number;
  /** 36 characters, the length of a UUID. */
  drawId(): string;
  /** A stationary AR(1) series with mean 0 and standard deviation 1. */
  drawSeries(length: number, autocorrelation: number): number[];
};

export function createRandom(seed: number): Random {
  // Adjacent seeds give correlated LCG sequences, so the seed is hashed first.
  const drawUniform = randomLcg(Math.abs(Math.sin(seed + 1) * 10_000) % 1);
  const drawNormal = randomNormal.source(drawUniform)();
  const createPoisson = randomPoisson.source(drawUniform);
  const drawHex = (): string =>
    Math.floor(drawUniform() * 16 ** 6)
      .toString(16)
      .padStart(6, '0');
  return {
    drawUniform,
    drawNormal,
    drawPoisson: (mean) => createPoisson(mean)(),
    drawId: () => Array.from({ length: 6 }, drawHex).join(''),
    drawSeries(length, autocorrelation) {
      let value = drawNormal();
      return Array.from({ length }, () => {
        value = autocorrelation * value + Math.sqrt(1 - autocorrelation ** 2) * drawNormal();
        return value;
      });
    },
  };
}
