import * as forms from '../../validation/forms.js';
import * as audit from '../controllers/audit.js';
import * as dispenserEditor from '../controllers/dispenserEditor.js';
import * as sites from '../controllers/sites.js';
import * as users from '../controllers/users.js';
import { admin, staff } from '../middleware/callers.js';
import { pageQuery } from '../schemas/query.js';
import { editedSite, newSite, sitesQuery } from '../schemas/sites.js';
import { CREATED, route } from './route.js';

export default [
  route('GET /users', admin, users.list),
  route('POST /users', admin, users.invite, forms.userForm, CREATED),
  route('PATCH /users/:id', admin, users.update, forms.userChanges),
  route('POST /users/:id/code', admin, users.issueCode),
  route('GET /sites', staff, sites.list, sitesQuery),
  route('GET /sites/:id', staff, sites.show),
  route('GET /site-options', admin, sites.options),
  route('POST /sites', admin, sites.create, newSite, CREATED),
  route('PATCH /sites/:id', admin, sites.update, editedSite),
  route('POST /sites/:id/gateway-key', admin, sites.issueGatewayKey),
  route('POST /dispensers', admin, dispenserEditor.create, forms.dispenserForm, CREATED),
  route('PATCH /dispensers/:id', admin, dispenserEditor.update, forms.dispenserChanges),
  route('DELETE /dispensers/:id', admin, dispenserEditor.remove),
  route('GET /audit', admin, audit.list, pageQuery),
];
