import { fileURLToPath } from 'node:url';
import type { UserConfig } from 'vite';
import { VitePWA, type VitePWAOptions } from 'vite-plugin-pwa';
import { rnw } from 'vite-plugin-rnw';
import { lightPalette } from '../../packages/theme/src/colors';
import { createHtmlTagsPlugin } from './createHtmlTagsPlugin';

const PWA_OPTIONS: Partial<VitePWAOptions> = {
  // A new version waits for the user's consent, because a reload would discard a half-filled form.
  registerType: 'prompt',
  injectRegister: false,
  manifest: {
    id: '/',
    name: 'Locumfolio',
    short_name: 'Locumfolio',
    description: 'Shift diary, invoices, expenses, pension and tax figures for UK locums.',
    lang: 'en-GB',
    display: 'standalone',
    background_color: lightPalette.background,
    theme_color: lightPalette.background,
    icons: [
      { src: 'icons/icon-192.png', sizes: '192x192', type: 'image/png' },
      { src: 'icons/icon-512.png', sizes: '512x512', type: 'image/png' },
      { src: 'icons/icon-maskable-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
    ],
  },
  workbox: {
    // Chunks that load on demand are precached too, and served from the first visit, so PDFs work offline.
    globPatterns: ['**/*.{html,css,js,mjs,ttf,png}'],
    clientsClaim: true,
    // Firebase Hosting reserves this path.
    navigateFallbackDenylist: [/^\/__\//],
  },
};

/** Returns the configuration that builds the web app from the entry module at `entryUrl`. */
export function createViteConfig(entryUrl: URL): UserConfig {
  const entryPath = fileURLToPath(entryUrl);
  return {
    root: fileURLToPath(new URL('..', import.meta.url)),
    plugins: [createHtmlTagsPlugin(entryPath), rnw(), VitePWA(PWA_OPTIONS)],
    optimizeDeps: { entries: [entryPath] },
    // The Content-Security-Policy allows no font or script in a data: URL.
    build: { sourcemap: 'hidden', assetsInlineLimit: 0, chunkSizeWarningLimit: 2000 },
  };
}
