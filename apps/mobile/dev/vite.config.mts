import { fileURLToPath } from 'node:url';

import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, loadEnv, type Plugin } from 'vite';

const path = (relative: string) => fileURLToPath(new URL(relative, import.meta.url));

// Libraries ship their own web builds under these names.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

/** These libraries ship animations that the worklets compiler has yet to process. */
const worklets: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: /node_modules\/(react-native-(reanimated|worklets|gesture-handler|keyboard-controller)|@gorhom\/bottom-sheet)\/.*\.js$/,
      code: /worklet|useAnimated|useDerivedValue|Gesture\./,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
};

export default defineConfig(({ mode }) => {
  const env = loadEnv(mode, path('../../..'), '');
  const api = `http://127.0.0.1:${env.PORT || 8787}`;
  const define = { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' };
  const server = {
    host: '127.0.0.1',
    port: Number(env.PREVIEW_PORT || 5173),
    strictPort: true,
    proxy: { '/generate': api, '/stand-in': api },
  };

  return {
    root: path('.'),
    clearScreen: false,
    envDir: path('../../..'),
    envPrefix: 'WINGLINE_AI_',
    plugins: [worklets, react()],
    define,
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [worklets],
        resolve: { extensions },
        moduleTypes,
        transform: { define },
      },
    },
    build: {
      minify: mode === 'production',
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: { moduleTypes },
    },
    server,
    preview: server,
  };
});
