// Runs on SQLite, or on the PostgreSQL database that TEST_DATABASE_URL names.
export default {
  testEnvironment: 'node',
  roots: ['<rootDir>/test'],
  testMatch: ['<rootDir>/test/{server,ops,validation}/**/*.test.js'],
  transform: {},
  testTimeout: 60_000,
};
