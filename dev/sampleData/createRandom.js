import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {mersenne} from 'pure-rand/generator/mersenne';

const createRandom = seed => {
  const generator = mersenne(seed);
  const pickInteger = (min, max) => uniformInt(generator, min, max);
  return {
    pickInteger,
    pickItem: items => items[pickInteger(0, items.length - 1)],
    hasChance: percent => pickInteger(1, 100) <= percent,
  };
};

export default createRandom;
