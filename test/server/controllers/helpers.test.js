import { waitAWhileFor } from '../../../server/controllers/helpers.js';

test("an edit is answered while its long work goes on, and that work's failure is logged", async () => {
  const logged = [];
  const call = { logger: { error: (_error, message) => logged.push(message) }, stopping: new AbortController().signal };
  let fail;
  const work = new Promise((_resolve, reject) => (fail = reject));

  await waitAWhileFor(work, call, 1);
  expect(logged).toEqual([]);
  fail(new Error('broken'));
  await Promise.allSettled([work]);
  expect(logged).toEqual(["An edit's work was not finished"]);
});
