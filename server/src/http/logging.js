/**
 * Addresses, bodies and error messages can all quote a position or a token. So a request is
 * logged by its route's pattern, and an error by its kind, code and stack.
 */
export const loggerOptions = (level, stream) => ({
  level,
  stream,
  serializers: {
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
    err: (error) => ({
      type: error.name,
      code: error.code,
      stack: error.stack
        ?.split('\n')
        .filter((line) => /^\s+at /.test(line))
        .join('\n'),
    }),
  },
});
