/** Gives `inTurn(key, task)`, which runs a task once the earlier ones with its key have ended, however they did. */
export function createTurns() {
  const latest = new Map();
  return function inTurn(key, task) {
    const turn = Promise.allSettled([latest.get(key)])
      .then(task)
      .finally(() => latest.get(key) === turn && latest.delete(key));
    latest.set(key, turn);
    return turn;
  };
}
