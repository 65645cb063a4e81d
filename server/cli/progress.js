const EVERY_MS = 2000;

/** Gives a function that prints a line every few seconds, and always one that `endsStep`. */
export function createProgress() {
  let printedAt = -Infinity;
  return (line, endsStep) => {
    if (!endsStep && performance.now() - printedAt < EVERY_MS) return;
    printedAt = performance.now();
    console.log(line);
  };
}
