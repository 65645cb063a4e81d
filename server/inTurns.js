/** Tasks with one key take turns: each runs once the earlier ones have ended, however they did. */
export function createTurns() {
  const latest = new Map();
  return {
    inTurn(key, task) {
      const turn = Promise.allSettled([latest.get(key)])
        .then(task)
        .finally(() => latest.get(key) === turn && latest.delete(key));
      latest.set(key, turn);
      return turn;
    },
    isBusy: (key) => latest.has(key),
    allEnded: () => Promise.allSettled(latest.values()),
  };
}
