import type { BoardPhoto } from '@broodbook/domain/varroa'
import {
  analyzeReply,
  joinPieces,
  piecesReply,
  type Analysis,
  type AnalyzeRequest,
  type JoinedAnalysis,
  type KeptPiece,
} from '@broodbook/domain/varroaAnalysis'
import type { Account } from '@/core/session'
import { uploadPhoto } from '@/core/sync'

const ANALYSIS_MS = 90_000
const UPLOAD_MS = 180_000

export type Findings = Omit<BoardPhoto, 'key' | 'pieces' | 'isChecked'>

async function analyseWhole({ api, photos }: Account, photoKey: string): Promise<Analysis> {
  await uploadPhoto(api, photos, photoKey)
  const data: AnalyzeRequest = { photoKey, showsDoubt: true }
  return api(analyzeReply, { method: 'post', url: '/varroa/analyze', data, timeout: ANALYSIS_MS })
}

async function analysePieces(
  { api, photos }: Account,
  pieces: KeptPiece[],
): Promise<JoinedAnalysis> {
  const data = new FormData()
  for (const { key } of pieces) await photos.attach(key, data)
  const reply = await api(piecesReply, {
    method: 'post',
    url: '/varroa/analyze-pieces',
    data,
    timeout: UPLOAD_MS + ANALYSIS_MS,
  })
  const boxes = pieces.map(({ box }) => box)
  return joinPieces(boxes, reply.pieces)
}

export async function findMites(account: Account, { key, pieces }: BoardPhoto): Promise<Findings> {
  const { points, count, ...rest } = pieces?.length
    ? await analysePieces(account, pieces)
    : await analyseWhole(account, key)
  return { marks: points, detected: count, ...rest }
}
