import path from 'node:path';
import sirv from 'sirv';
import { defineConfig, type Connect, type Plugin } from 'vite';

const extensions = ['.tsx', '.ts', '.mjs', '.js', '.json'];
const webFirst = [
  ...extensions.map(extension => `.web${extension}`),
  ...extensions,
];

/** Serves the bundled and the imported clips as one folder, as the phones see them. */
function clips(): Plugin {
  const serve = ({ middlewares }: { middlewares: Connect.Server }): void => {
    for (const folder of ['audio', 'imported']) {
      middlewares.use(
        '/raw',
        sirv(path.join(import.meta.dirname, '../assets', folder, 'raw'), {
          dev: true,
        }),
      );
    }
  };
  return {
    name: 'clips',
    configureServer: serve,
    configurePreviewServer: serve,
  };
}

/** Serves the real screens through react-native-web. No module of the app is swapped. */
export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
  };
  const here = import.meta.dirname;
  return {
    root: here,
    appType: 'mpa',
    publicDir: false,
    define,
    resolve: {
      tsconfigPaths: true,
      extensions: webFirst,
      alias: { 'react-native': 'react-native-web' },
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: webFirst },
        transform: { define },
        moduleTypes: { '.js': 'jsx' },
      },
    },
    server: { host: '127.0.0.1' },
    preview: { host: '127.0.0.1' },
    plugins: [clips()],
    build: {
      outDir: path.join(here, '../build/preview'),
      emptyOutDir: true,
      chunkSizeWarningLimit: 5000,
      rolldownOptions: {
        checks: { moduleLevelDirective: false },
        input: ['index.html', 'phone.html'].map(page => path.join(here, page)),
        moduleTypes: { '.js': 'jsx' },
      },
    },
  };
});
