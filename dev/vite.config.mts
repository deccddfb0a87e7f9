import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];
const WEB_FIRST_EXTENSIONS = [...EXTENSIONS.map(extension => `.web${extension}`), ...EXTENSIONS];

// React Native packages publish JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

const WORKLET_LIBRARY_PATTERN =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|draggable-flatlist|keyboard-controller)\//;
const WORKLET_SOURCE_PATTERN = /worklet|react-native-reanimated|react-native-gesture-handler/;

/** Without Babel's worklets plugin, animated styles never update, and no error is raised. */
const createWorkletsPlugin = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: /\.[jt]sx?$/ },
    async handler(code, id) {
      const hasWorklets = id.includes('node_modules')
        ? WORKLET_LIBRARY_PATTERN.test(id) && /worklet|useAnimated|useDerived|Gesture\./.test(code)
        : WORKLET_SOURCE_PATTERN.test(code);
      if (!hasWorklets) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: id.endsWith('.ts') ? ['typescript'] : ['typescript', 'jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  },
});

/** Built assets have hashed names. Unless they are immutable, Chromium compiles them at every load. */
const createAssetCachePlugin = (): Plugin => ({
  name: 'asset-cache',
  configurePreviewServer({ middlewares }) {
    middlewares.use('/assets', (_request, response, next) => {
      response.setHeader('Cache-Control', 'max-age=31536000, immutable');
      next();
    });
  },
});

export default defineConfig(({ mode }) => {
  const define = { global: 'globalThis', __DEV__: String(mode !== 'production') };
  return {
    root: import.meta.dirname,
    cacheDir: '../.dev/vite',
    clearScreen: false,
    plugins: [createWorkletsPlugin(), react(), createAssetCachePlugin()],
    define,
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: WEB_FIRST_EXTENSIONS },
    server: { host: '127.0.0.1', strictPort: true },
    preview: { host: '127.0.0.1', strictPort: true },
    build: {
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
      reportCompressedSize: false,
      rolldownOptions: { moduleTypes: MODULE_TYPES, checks: { pluginTimings: false } },
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: WEB_FIRST_EXTENSIONS },
        transform: { define },
        plugins: [createWorkletsPlugin()],
      },
    },
  };
});
