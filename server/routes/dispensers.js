import * as forms from '../../validation/forms.js';
import * as commands from '../controllers/commands.js';
import * as dispensers from '../controllers/dispensers.js';
import * as map from '../controllers/map.js';
import { staff, staffWithControl } from '../middleware/callers.js';
import { dispensersQuery } from '../schemas/dispensers.js';
import { CREATED, route } from './route.js';

export default [
  route('GET /dispensers', staff, dispensers.list, dispensersQuery),
  route('GET /dispensers/:id', staff, dispensers.show),
  route('GET /map', staff, map.show),
  route('POST /dispensers/:id/commands', staffWithControl, commands.issue, forms.commandForm, CREATED),
  route('GET /commands/:id', staff, commands.show),
];
