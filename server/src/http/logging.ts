import type { FastifyServerOptions } from 'fastify'

export interface LogStream {
  write(line: string): void
}

export function loggerOn(stream: LogStream | null): FastifyServerOptions['logger'] {
  if (!stream) return false
  return {
    stream,
    serializers: {
      // A query string can hold an apiary's coordinates or a reset token.
      req: (request) => ({ method: request.method, route: request.routeOptions.url }),
    },
  }
}
