import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { DEV_HOST, getPorts } from '../ports';
import { assertPortsFree } from './prerequisites';

it('names a busy port and its service in one line', async () => {
  const server = createServer().listen(0, DEV_HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  const assertion = assertPortsFree({ web: port }).finally(() => server.close());
  await expect(assertion).rejects.toThrow(new RegExp(`^Port ${port} \\(web\\) is in use: .*$`));
});

it('gives the development, moved and test offsets no port in common', () => {
  const ports = [0, 1000, 2000].flatMap(offset => Object.values(getPorts(offset)));
  expect(new Set(ports).size).toBe(ports.length);
});
