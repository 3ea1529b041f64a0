import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';

const WEB_BUILD = fileURLToPath(new URL('../../../web', import.meta.url));

export async function serveWebApp(app) {
  if (!existsSync(WEB_BUILD)) {
    app.get('/', async () => ({
      message: 'The server is running. To add the web app, run: npm run build',
    }));
    return;
  }
  await app.register(fastifyStatic, { root: WEB_BUILD, wildcard: false, preCompressed: true });
}
