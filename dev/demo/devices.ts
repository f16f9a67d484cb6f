import type { FastifyInstance } from 'fastify'

export const linkDemoDevices: (
  server: FastifyInstance,
  headers: { authorization: string },
) => Promise<void> = async () => undefined
