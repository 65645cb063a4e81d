import * as forms from '../../validation/forms.js';
import * as auth from '../controllers/auth.js';
import * as me from '../controllers/me.js';
import { anyone, staff, tokenHolder } from '../middleware/callers.js';
import { deviceToken, preferences } from '../schemas/me.js';
import { route } from './route.js';

export default [
  route('POST /auth/sign-in', anyone, auth.signIn, forms.signInForm),
  route('POST /auth/sign-out', tokenHolder, auth.signOut),
  route('POST /auth/forgot', anyone, auth.forgot, forms.forgotForm),
  route('POST /auth/redeem', anyone, auth.redeem, forms.redeemForm),
  route('GET /me', staff, me.show),
  route('GET /me/mail', staff, me.showMail),
  route('PATCH /me', staff, me.update, preferences),
  route('POST /me/password', staff, auth.changePassword, forms.passwordForm),
  route('POST /me/device-tokens', staff, me.registerDevice, deviceToken),
];
