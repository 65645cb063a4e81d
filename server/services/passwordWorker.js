import { compareSync, genSaltSync, hashSync } from 'bcryptjs';

const COST = 10;
// Checked when there is no account, so that the time taken does not tell who has one.
const MATCHES_NOTHING = genSaltSync(COST).padEnd(60, '.');

export const hash = ({ password }) => hashSync(password.normalize(), COST);

export const matches = ({ password, passwordHash }) =>
  compareSync(password.normalize(), passwordHash ?? MATCHES_NOTHING);
