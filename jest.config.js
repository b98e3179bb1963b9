const { availableParallelism } = require('node:os');

const compileAlso = packages => [`node_modules/(?!(${packages.join('|')})/)`];

const SERVER_MODULES = ['jose', 'fastify-type-provider-zod', 'marked'];
const PHONE_MODULES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'lucide-react-native',
  '@noble',
  '@notifee',
  'immer',
  'react-redux',
  'standard-navigation',
  'yaml',
];

const onNode = {
  testEnvironment: 'node',
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: compileAlso(SERVER_MODULES),
};

module.exports = {
  testTimeout: 90_000,
  // A worker keeps much of each file's memory, and a large one is slow to collect and to exit.
  workerIdleMemoryLimit: '700MB',
  globalSetup: '<rootDir>/test/support/createMigratedDatabase.ts',
  globalTeardown: '<rootDir>/test/support/dropMigratedDatabase.ts',
  // Each worker runs a server, and PostgreSQL allows 100 connections by default.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    {
      ...onNode,
      displayName: 'server',
      testMatch: [
        '<rootDir>/{contract,server,test/api,test/release}/**/*.test.ts',
      ],
    },
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: [
        '<rootDir>/{src,test/screens,test/acceptance}/**/*.test.{ts,tsx}',
      ],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/lighterRendering.ts'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: compileAlso([
        ...SERVER_MODULES,
        ...PHONE_MODULES,
      ]),
    },
    {
      ...onNode,
      displayName: 'journeys',
      testMatch: ['<rootDir>/test/journeys/**/*.test.ts'],
      globalSetup: '<rootDir>/dev/browser/buildPreview.ts',
    },
  ],
};
