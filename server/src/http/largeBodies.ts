import { finished } from 'node:stream/promises'
import { noop } from 'es-toolkit'
import type { FastifyInstance, FastifyRequest } from 'fastify'
import { fairQueue } from './fairQueue'

const LARGE_BYTES = 256 * 1024

// Two at once, so that a request lost on a weak signal does not hold up the phone's next try.
const TURNS = { running: Infinity, runningPerAccount: 2, perAccount: 100, total: Infinity }

function mayBeLarge({ headers }: FastifyRequest): boolean {
  return 'transfer-encoding' in headers || Number(headers['content-length']) > LARGE_BYTES
}

/** An account's further large requests to the scope wait unread, and so take no memory. */
export function queueLargeBodies(scope: FastifyInstance): void {
  const inTurn = fairQueue(TURNS)
  scope.addHook('preParsing', (request, reply, _body, proceed) => {
    if (!mayBeLarge(request)) return proceed()
    const answered = finished(reply.raw).catch(noop)
    inTurn(request.ownerId, () => {
      proceed()
      return answered
    }).catch(proceed)
  })
}
