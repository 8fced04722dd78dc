import { SQLITE_PACKAGE } from './server/database/sqlitePackage.js';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.phone.test.js'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/phoneSetup.js'],
  moduleNameMapper: {
    // The server chooses its SQLite package with a top-level await, which Jest cannot run.
    '/database/Sqlite\\.js$': SQLITE_PACKAGE,
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|bcp-47|is-|uuid|entities|htmlparser2|dom(elementtype|handler|utils|-serializer)|@exodus|react-error-boundary|pbf|p-limit|yocto-queue))',
  ],
});

export default { projects: [project('ios'), project('android')], testTimeout: 90_000 };
