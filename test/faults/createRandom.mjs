import {createHash} from 'node:crypto';

/** Returns `drawInteger(limit)`, which gives the same integers below `limit` for the same seed. */
export function createRandom(seed) {
  let drawCount = 0;
  return limit =>
    createHash('sha256').update(`${seed}/${drawCount++}`).digest().readUInt32BE() % limit;
}
