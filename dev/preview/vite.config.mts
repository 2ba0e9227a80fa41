import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

// Rendering libraries such as react-native-svg ship their own .web files.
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
// React Native libraries publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

/** Runs the Babel plugin without which Reanimated's animations do nothing. */
function transformWorklets(): Plugin {
  return {
    name: 'transform-worklets',
    transform: {
      filter: {
        id: {include: /\.tsx?$/, exclude: /node_modules/},
        code: 'react-native-reanimated',
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          sourceMaps: true,
          plugins: ['react-native-worklets/plugin'],
        });
        return {code: result?.code ?? code, map: result?.map};
      },
    },
  };
}

export default defineConfig(({mode}) => {
  const define = {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  };
  return {
    root: import.meta.dirname,
    plugins: [transformWorklets()],
    define,
    oxc: {jsx: {runtime: 'automatic'}},
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: {extensions},
        moduleTypes,
        transform: {define},
      },
    },
    build: {
      outDir: '../../build/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: 5000,
      rolldownOptions: {moduleTypes},
    },
  };
});
