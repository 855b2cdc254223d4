import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

/** `.web.js` selects the browser builds that libraries ship. The app has no such file. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export default defineConfig(({ mode }) => ({
  root: 'dev',
  plugins: [react()],
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  server: { host: '127.0.0.1', port: 5173, strictPort: true },
  build: { outDir: '../build/web', emptyOutDir: true, chunkSizeWarningLimit: 4000 },
}));
