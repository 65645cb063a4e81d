import * as forms from '../../validation/forms.js';
import * as reports from '../controllers/reports.js';
import { staff } from '../middleware/callers.js';
import { pageQuery } from '../schemas/query.js';
import { CREATED, route } from './route.js';

export default [
  route('GET /reports', staff, reports.list, pageQuery),
  route('POST /reports', staff, reports.create, forms.reportForm, CREATED),
  route('GET /reports/:id', staff, reports.show),
  route('GET /reports/:id/file', staff, reports.download),
];
