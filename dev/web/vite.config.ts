import { fileURLToPath } from 'node:url';
import { defineConfig, mergeConfig, type UserConfig } from 'vite';
import { createViteConfig } from '../../web/config/createViteConfig';
import { readPortOffset } from '../emulatorEnvironment';
import { DEV_HOST, getPorts } from '../ports';
import { getHostingHeaders } from '../getHostingHeaders';

const portOffset = readPortOffset();
const ports = getPorts(portOffset);

export default defineConfig(({ isPreview }) =>
  mergeConfig(createViteConfig(new URL('main.tsx', import.meta.url)), {
    define: { PORT_OFFSET: portOffset },
    build: { outDir: fileURLToPath(new URL('../dist/web', import.meta.url)), emptyOutDir: true },
    server: { host: DEV_HOST, port: ports.web, strictPort: true },
    preview: { port: ports.web, headers: isPreview ? getHostingHeaders(ports) : {} },
  } satisfies UserConfig),
);
