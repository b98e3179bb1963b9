import { defineConfig } from 'vite';

// Libraries keep their browser code in .web files. The app has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

// The dropdown re-exports its types as if they were values.
const shimMissingExports = true;

export default defineConfig(({ command }) => ({
  base: './',
  logLevel: 'error',
  clearScreen: false,
  define: {
    __DEV__: String(command === 'serve'),
    global: 'globalThis',
    // The dev server proxies the API. A build is served by the API itself.
    API_PATH: JSON.stringify(command === 'serve' ? '/api' : ''),
  },
  resolve: {
    extensions,
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
  },
  optimizeDeps: {
    entries: ['phone.html'],
    rolldownOptions: { shimMissingExports, resolve: { extensions } },
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: {
      shimMissingExports,
      input: `${import.meta.dirname}/phone.html`,
    },
  },
}));
