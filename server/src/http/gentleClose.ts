import type { FastifyInstance } from 'fastify'

const CHECK_EVERY_MS = 50

/**
 * Returns a function that closes the server as soon as its requests are answered. Left to itself,
 * the server would also wait for each client to let go of its connection.
 */
export function gentleClose(app: FastifyInstance): () => Promise<void> {
  let underWay = 0
  app.server.on('request', (_request, response) => {
    underWay += 1
    response.once('close', () => (underWay -= 1))
  })

  return async () => {
    const hangUp = setInterval(() => {
      if (underWay === 0) app.server.closeAllConnections()
    }, CHECK_EVERY_MS)
    await app.close()
    clearInterval(hangUp)
  }
}
