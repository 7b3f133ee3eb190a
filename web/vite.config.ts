import { defineConfig } from 'vite';
import { readFirebaseOptions } from '@locumfolio/mobile/scripts/readFirebaseOptions.js';
import { createViteConfig } from './config/createViteConfig';

export default defineConfig({
  ...createViteConfig(new URL('src/main.tsx', import.meta.url)),
  define: { FIREBASE_OPTIONS: JSON.stringify(readFirebaseOptions()) },
});
