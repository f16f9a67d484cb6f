import { assistantRequest, fromSummary, type Answer } from '@broodbook/domain/assistant'
import type { Handlers } from './calls'

/** Whatever the question, the canned answer cites the inspections that were sent. */
export function assistantHandlers(): Handlers {
  return {
    'POST /assistant': ({ body }): Answer => {
      const { inspection } = fromSummary(assistantRequest.parse(body).summary).records
      return {
        text: inspection.length > 0 ? 'These inspections match.' : 'I found no matching record.',
        citations: inspection.map(({ id }) => ({ recordType: 'inspection', recordId: id })),
        basis: 'Looked up: inspections.',
      }
    },
  }
}
