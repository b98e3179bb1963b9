const { availableParallelism } = require('node:os');

const compileAlso = packages => [`node_modules/(?!(${packages.join('|')})/)`];

const SERVER_MODULES = ['jose', 'fastify-type-provider-zod', 'marked'];
const PHONE_MODULES = [
  'react-native[^/]*',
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

// SWC, since with an empty cache Babel takes each worker most of a minute.
const react = { runtime: 'automatic' };
const swc = ['@swc/jest', { jsc: { target: 'es2022', transform: { react } } }];

// React Native's source is Flow, and counts on its preset's loose fields and `let` becoming `var`.
const swcForFlow = [
  '@swc/jest',
  {
    env: { targets: { node: '20' }, include: ['transform-block-scoping'] },
    jsc: {
      parser: {
        syntax: 'flow',
        all: true,
        jsx: true,
        enums: true,
        components: true,
      },
      transform: { react, useDefineForClassFields: false },
    },
  },
];

const onNode = {
  transform: { '\\.[jt]s$': swc },
  transformIgnorePatterns: compileAlso(SERVER_MODULES),
};

module.exports = {
  testTimeout: 90_000,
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
      transform: {
        'node_modules/(@?react-native|react-native-get-random-values)/.*\\.js$':
          swcForFlow,
        '\\.(m?js|tsx?)$': swc,
      },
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
