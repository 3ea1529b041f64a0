import { createRequire } from 'node:module';
import swagger from '@fastify/swagger';
import * as z from 'zod';

const { version } = createRequire(import.meta.url)('../../../package.json');

const refusalSchema = z.object({
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
const toJsonSchema = (schema) =>
  schema && z.toJSONSchema(schema, { io: 'input', target: 'openapi-3.0', unrepresentable: 'any' });

// A route that checks its body by itself names that schema as `config.body`.
function describeRoute({ schema = {}, url, route: { config = {} } }) {
  const parts = {
    params: schema.params,
    querystring: schema.querystring,
    body: schema.body ?? config.body,
  };
  return {
    url,
    schema: {
      ...Object.fromEntries(
        Object.entries(parts)
          .filter(([, part]) => part)
          .map(([name, part]) => [name, toJsonSchema(part)]),
      ),
      hide: Boolean(config.isPage),
      tags: [url.split('/')[1]],
      security: config.needsSignIn ? [{ bearer: [] }] : [],
      response: {
        200: {
          description: 'As docs/api.md describes',
          type: 'object',
          additionalProperties: true,
        },
        default: { description: 'A refusal', ...toJsonSchema(refusalSchema) },
      },
    },
  };
}

/** Describes every route that is added after this, from the zod schemas that check its requests. */
export async function serveOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      info: { title: 'Family Tracker', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
  app.get('/openapi.json', async () => app.swagger());
}

/** Adds to the `config` of every route of a scope. */
export const markRoutes = (scope, marks) =>
  scope.addHook('onRoute', (route) => void (route.config = { ...route.config, ...marks }));
