import * as forms from '../../validation/forms.js';
import * as alerts from '../controllers/alerts.js';
import { staff } from '../middleware/callers.js';
import { alertsQuery, feedQuery } from '../schemas/alerts.js';
import { route } from './route.js';

export default [
  route('GET /alerts', staff, alerts.list, alertsQuery),
  route('GET /alerts/feed', staff, alerts.feed, feedQuery),
  route('GET /alerts/counts', staff, alerts.counts),
  route('GET /alerts/:id', staff, alerts.show),
  route('POST /alerts/:id/acknowledge', staff, alerts.acknowledge, forms.acknowledgeForm),
];
