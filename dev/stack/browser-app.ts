import { build, createServer, preview, type InlineConfig } from 'vite';
import { HOST, PORTS } from '../addresses';
import { onExit } from './lifetime';

// Libraries publish their browser versions as `.web.*` files.
const extensions = ['.mjs', '.js', '.ts', '.tsx', '.json'];
const webFirst = [
  ...extensions.map(extension => `.web${extension}`),
  ...extensions,
];

// React Native libraries ship JSX in `.js` files, and a few import types as values.
const libraries = {
  moduleTypes: { '.js': 'jsx' },
  shimMissingExports: true,
} as const;

const address = { host: HOST, port: PORTS.app, strictPort: true };

const viteConfig = (development: boolean): InlineConfig => ({
  configFile: false,
  root: 'dev/browser',
  logLevel: 'error',
  define: {
    __DEV__: development,
    global: 'globalThis',
    'process.env.EXPO_OS': '"web"',
  },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: webFirst,
    mainFields: ['browser', 'module', 'main'],
  },
  optimizeDeps: {
    rolldownOptions: { ...libraries, resolve: { extensions: webFirst } },
  },
  build: {
    outDir: '../../build/browser',
    emptyOutDir: true,
    rolldownOptions: libraries,
  },
  server: { ...address, warmup: { clientFiles: ['./index.tsx'] } },
  preview: address,
});

export async function serveWithReloading() {
  const server = await createServer(viteConfig(true));
  onExit(() => server.close());
  await server.listen();
}

export async function serveProductionBuild() {
  await build(viteConfig(false));
  const server = await preview(viteConfig(false));
  onExit(() => server.close());
}
