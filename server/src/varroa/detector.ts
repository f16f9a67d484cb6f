import { fork, type ChildProcess } from 'node:child_process'
import type { Analysis } from '@broodbook/domain/varroaAnalysis'
import pLimit from 'p-limit'
import type { Answer } from './worker'

export interface MiteDetector {
  /** Answers for each piece of one photo: null if it is dark, blurred or not of a board. */
  analyze(pieces: Buffer[]): Promise<(Analysis | null)[]>
}

/** The worker keeps this process alive only while it owes an answer. */
function nextAnswer(worker: ChildProcess): Promise<Answer> {
  worker.channel?.ref()
  worker.ref()
  return new Promise<Answer>((resolve, reject) => {
    const fail = (): void => reject(new Error('The mite detector stopped.'))
    worker.once('error', fail).once('exit', fail)
    worker.once('message', (answer: Answer) => {
      worker.off('error', fail).off('exit', fail)
      worker.channel?.unref()
      worker.unref()
      resolve(answer)
    })
  })
}

// ONNX Runtime blocks the thread that calls it, and a fault in it would end the whole server.
async function startWorker(): Promise<ChildProcess> {
  const worker = fork(new URL('worker.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
  })
  await nextAnswer(worker)
  return worker
}

export async function loadDetector(): Promise<MiteDetector> {
  const oneAtATime = pLimit(1)
  let worker = await startWorker()

  async function ask(pieces: Buffer[]): Promise<(Analysis | null)[]> {
    if (!worker.connected) worker = await startWorker()
    worker.send(pieces)
    const { analyses, failure } = await nextAnswer(worker)
    if (failure) throw failure
    return analyses
  }

  return { analyze: (pieces) => oneAtATime(ask, pieces) }
}
