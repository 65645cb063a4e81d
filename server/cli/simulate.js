import { z } from 'zod';
import * as field from '../../validation/fields.js';
import { createSimulator } from '../simulator/simulator.js';
import { explain } from './explain.js';
import { askedToStop } from './lifecycle.js';
import { check } from './settings.js';

const optionRules = z.object({
  url: z
    .url({ protocol: /^https?$/, error: 'Use an address such as http://127.0.0.1:3000' })
    .transform((url) => url.replace(/(\/api)?\/*$/, '')),
  key: z
    .string()
    .trim()
    .regex(/^[!-~]+$/, 'Paste the key that Sites Admin showed'),
  seed: field.wholeNumber(0, 1_000_000_000),
  silent: field.flag.optional(),
});

const NEWS = {
  transaction: ({ pump, volume, grade, amount }) => `Pump ${pump} sold ${volume} L of ${grade} for ${amount}`,
  alert: ({ pump, severity, message }) => `Pump ${pump} raised an alert (${severity}): ${message}`,
  'alert-resolved': ({ pump, code }) => `Pump ${pump} cleared ${code}`,
  'command-result': ({ ok, message }) => (ok ? 'Carried out a command' : `A command failed: ${message}`),
};

function createNarrator() {
  let state;
  function enter(newState) {
    if (newState !== state) console.log(newState);
    state = newState;
  }

  return {
    onError: (error) => enter(`Keeping sales until the server answers (${explain(error)})`),
    onStep({ site, sent }) {
      const pumps = site.pumps.map(({ pump, nozzles }) => `pump ${pump}${nozzles.length > 0 ? '' : ' (no nozzles)'}`);
      enter(`Simulating ${site.name}: ${pumps.join(', ') || 'waiting for its first dispenser'}`);
      for (const { event, status, reason } of sent) {
        if (status === 'refused') console.log(`The server refused a ${event.type}: ${reason}`);
        else if (event.type in NEWS) console.log(NEWS[event.type](event));
      }
    },
  };
}

export default async function simulate(options) {
  const simulator = createSimulator(check(optionRules, options, '--'));
  askedToStop().then(simulator.stop);
  await simulator.run(createNarrator());
}
