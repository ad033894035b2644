import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';
import { viteStaticCopy } from 'vite-plugin-static-copy';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

/** Babel runs only where it must: on worklets, and on declared namespaces. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.[jt]sx?($|\?)/, exclude: /\/(\.vite|react-dom)\// },
      code: /worklet|react-native-reanimated|declare namespace/,
    },
    async handler(source, id) {
      const [filename = id] = id.split('?');
      const isTypeScript = /\.tsx?$/.test(filename);
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        babelrc: false,
        sourceMaps: true,
        parserOpts: { plugins: isTypeScript ? [] : ['jsx'] },
        plugins: [
          ...(isTypeScript
            ? [
                [
                  '@babel/plugin-transform-typescript',
                  { isTSX: filename.endsWith('x'), allowDeclareFields: true },
                ],
              ]
            : []),
          'react-native-worklets/plugin',
        ],
      });
      return { code: result?.code ?? source, map: result?.map };
    },
  },
};

/** pdf.js fetches its fonts, character maps and decoders as it needs them. */
const pdfAssets = viteStaticCopy({
  silent: true,
  targets: [
    {
      src: '../node_modules/pdfjs-dist/{cmaps,iccs,standard_fonts,wasm}',
      dest: 'pdfjs',
    },
  ],
});

// Libraries keep their own browser code in `.web` files, and some ship JSX as `.js`.
const extensions = ['.tsx', '.ts', '.mjs', '.js']
  .map(ending => `.web${ending}`)
  .concat('.tsx', '.ts', '.mjs', '.js', '.json');
const moduleTypes = { '.js': 'jsx' } as const;
// Browser storage belongs to an origin, so another port is another library.
const address = { host: '127.0.0.1', port: 5173, strictPort: true };

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
    'process.env.EXPO_OS': '"web"',
  };
  return {
    root: here('.'),
    cacheDir: here('../node_modules/.vite'),
    appType: 'mpa',
    plugins: [worklets, pdfAssets],
    define,
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      extensions,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    optimizeDeps: {
      entries: ['*.html', 'workers/*.worker.ts'],
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes,
        plugins: [worklets],
        transform: { define },
      },
    },
    worker: {
      format: 'es',
      // SQLite finds its WebAssembly file by name.
      rolldownOptions: { output: { assetFileNames: 'assets/[name][extname]' } },
    },
    build: {
      outDir: here('../build/preview'),
      emptyOutDir: true,
      assetsInlineLimit: 0,
      chunkSizeWarningLimit: 4000,
      rolldownOptions: {
        moduleTypes,
        input: [here('index.html'), here('workbench.html')],
      },
    },
    server: address,
    preview: address,
  };
});
