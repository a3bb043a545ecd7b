import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import {defineConfig} from 'vite';

const resolvePath = path => fileURLToPath(new URL(path, import.meta.url));

// `.web.js` picks the libraries' own web builds. The app has no such file.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];

const UNTRANSPILED_PACKAGES =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|draggable-flatlist|qrcode-svg|keyboard-controller)\//;

/** Compiles JSX and worklets in `.js` files, as Metro does. */
const reactNativeBabelPlugin = {
  name: 'react-native-babel',
  enforce: 'pre',
  async transform(source, id) {
    const [filename] = id.split('?');
    const isProjectFile =
      !filename.includes('node_modules') && !filename.startsWith('\0');
    if (
      !filename.endsWith('.js') ||
      !(isProjectFile || UNTRANSPILED_PACKAGES.test(filename))
    ) {
      return null;
    }
    const {code, map} = await transformAsync(source, {
      filename,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      plugins: [
        ['@babel/plugin-transform-react-jsx', {runtime: 'automatic'}],
        'react-native-worklets/plugin',
      ],
    });
    return {code, map};
  },
};

export default defineConfig(({mode}) => {
  const define = {global: 'globalThis', __DEV__: String(mode !== 'production')};
  return {
    root: resolvePath('.'),
    plugins: [reactNativeBabelPlugin],
    define,
    resolve: {
      extensions: EXTENSIONS,
      alias: [
        {find: /^react-native$/, replacement: 'react-native-web'},
        {find: /^~/, replacement: resolvePath('../src/')},
      ],
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [reactNativeBabelPlugin],
        resolve: {extensions: EXTENSIONS},
      },
    },
    build: {
      outDir: resolvePath('../build/preview'),
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
    },
  };
});
