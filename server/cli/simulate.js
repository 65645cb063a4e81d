import { z } from 'zod';
import * as field from '../../validation/fields.js';
import { DAY } from '../rules/time.js';
import { createClient } from '../simulator/apiClient.js';
import { readFault } from '../simulator/plantedFaults.js';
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
  days: field.wholeNumber(0, 60),
  fault: z.array(z.string()).default([]),
});

const MOST_TOLD = 200;

// The server must have heard a pump or a gateway before it can miss it.
const FAULTS_BEGIN_AFTER_MS = 10_000;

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
      if (sent.length > MOST_TOLD) return console.log(`Sent ${sent.length} queued events`);
      for (const { event, status, reason } of sent) {
        if (status === 'refused') console.log(`The server refused a ${event.type}: ${reason}`);
        else if (event.type in NEWS) console.log(NEWS[event.type](event));
      }
    },
  };
}

export default async function simulate(options) {
  const { days, fault: faults, ...settings } = check(optionRules, options, '--');
  const simulator = createSimulator({ ...settings, since: Date.now() - days * DAY });
  const site = faults.length > 0 && (await createClient(settings.url, settings.key).get('/gateway/site'));
  for (const fault of faults) simulator.plant(readFault(fault, site), Date.now() + FAULTS_BEGIN_AFTER_MS);
  askedToStop().then(simulator.stop);
  await simulator.run(createNarrator());
}
