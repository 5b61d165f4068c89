import { fileURLToPath } from 'node:url';

import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, loadEnv, type Plugin } from 'vite';

const path = (relative: string) => fileURLToPath(new URL(relative, import.meta.url));

// Libraries ship their own web builds under these names.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

function runBabel(plugin: string, options: object, filter: { id: RegExp; code: RegExp }): Plugin {
  return {
    name: plugin,
    enforce: 'pre',
    transform: {
      filter,
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          retainLines: true,
          parserOpts: {
            plugins: filename.endsWith('.ts') ? ['typescript'] : ['jsx', 'typescript'],
          },
          plugins: [[plugin, options]],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}

/** For our own gestures, and for libraries that ship their animations uncompiled. */
const worklets = runBabel(
  'react-native-worklets/plugin',
  { omitNativeOnlyData: true },
  {
    id: /node_modules\/(react-native-(reanimated|worklets|gesture-handler|keyboard-controller)|@gorhom\/bottom-sheet)\/.*\.js$|apps\/mobile\/src\//,
    code: /worklet|useAnimated|useDerivedValue|Gesture\./,
  }
);

/** As in the phone's bundle. */
const reactCompiler = runBabel(
  'babel-plugin-react-compiler',
  {},
  {
    id: /(apps\/mobile|packages\/design)\/src\/.*\.tsx?$/,
    code: /use[A-Z]|<\/|\/>/,
  }
);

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
    plugins: [reactCompiler, worklets, react()],
    define,
    resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
    optimizeDeps: {
      // The compiler adds this import after Vite's scan, which would then reload the page for it.
      include: ['react/compiler-runtime'],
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
