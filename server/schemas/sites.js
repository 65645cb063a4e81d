import { z } from 'zod';
import { siteChanges, siteForm } from '../../validation/forms.js';
import { isCurrency, timeZoneNamed } from '../rules/siteOptions.js';
import { yesOrNo } from './query.js';

export const sitesQuery = z.object({ includeArchived: yesOrNo });

function withKnownOptions(site, context) {
  const refuse = (name, message) => context.addIssue({ code: 'custom', path: [name], message });
  if (site.currency && !isCurrency(site.currency)) refuse('currency', 'Choose a currency code such as EUR');
  if (!site.timeZone) return site;
  const timeZone = timeZoneNamed(site.timeZone);
  if (!timeZone) refuse('timeZone', 'Choose a time zone such as Europe/Berlin');
  return { ...site, timeZone };
}

export const newSite = siteForm.transform(withKnownOptions);
export const editedSite = siteChanges.transform(withKnownOptions);
