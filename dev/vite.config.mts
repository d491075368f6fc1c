import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';

const previewDirectory = path.dirname(fileURLToPath(import.meta.url));
const outputDirectory = path.resolve(previewDirectory, '../output');

export default defineConfig({
  root: previewDirectory,
  // The plugin's CommonJS transform corrupts pre-bundled dependencies unless
  // their path contains node_modules.
  cacheDir: path.join(outputDirectory, 'node_modules/.vite'),
  plugins: [rnw()],
  clearScreen: false,
  server: {host: 'localhost'},
  preview: {host: 'localhost'},
  build: {
    outDir: path.join(outputDirectory, 'preview'),
    emptyOutDir: true,
    // A lazily loaded chunk would make image capture fail offline.
    rolldownOptions: {output: {codeSplitting: false}},
    chunkSizeWarningLimit: 5000,
  },
});
