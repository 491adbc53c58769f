import {fileURLToPath} from 'node:url';
import {defineConfig, transformWithOxc} from 'vite';

// Libraries ship their browser builds as .web.js files.
const EXTENSIONS = ['.web.js', '.web.mjs', '.mjs', '.js', '.json'];
const MODULE_TYPES = {'.js': 'jsx'};

/** React Native code keeps JSX in .js files, which Vite does not expect. */
const jsxInJsFiles = {
  name: 'jsx-in-js-files',
  enforce: 'pre',
  transform(code, id) {
    const isProjectFile =
      id.endsWith('.js') && !id.includes('/node_modules/') && !id.startsWith('\0');
    return isProjectFile
      ? transformWithOxc(code, id, {lang: 'jsx', jsx: {runtime: 'automatic'}})
      : null;
  },
};

export default defineConfig(({mode}) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [jsxInJsFiles],
  define: {__DEV__: String(mode === 'development'), global: 'globalThis'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions: EXTENSIONS},
  optimizeDeps: {
    // jsxInJsFiles adds this import after the dependency scan, which would bundle them all again.
    include: ['react/jsx-runtime'],
    rolldownOptions: {moduleTypes: MODULE_TYPES, resolve: {extensions: EXTENSIONS}},
  },
  build: {
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: {moduleTypes: MODULE_TYPES},
  },
  server: {host: '127.0.0.1'},
  preview: {host: '127.0.0.1'},
}));
