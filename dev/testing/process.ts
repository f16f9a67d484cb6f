import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import { urlOf } from '../postgres'
import type { TestServer } from './server'

export interface ServerProcess {
  url: string
  pid: number | undefined
  /** Gives the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>
}

/** Runs a script until it prints its address. Rejects with its errors if it ends first. */
export async function startListening(script: string, settings: object): Promise<ServerProcess> {
  const env = { ...process.env, ...settings }
  const child = spawn(process.execPath, ['--import', 'tsx', script], { env })
  const closed = once(child, 'close')
  let errors = ''
  child.stderr.on('data', (text) => (errors += text))

  const url = await new Promise<string>((resolve, reject) => {
    child.once('close', () => reject(new Error(errors)))
    createInterface(child.stdout).on('line', (line) => {
      const address = /listening at (http:[^"\s]+)/.exec(line)?.[1]
      if (address) resolve(address)
    })
  })

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    child.kill(signal)
    return (await closed)[0]
  }
  return { url, pid: child.pid, stop }
}

/** The production server as a process of its own, on a test server's database and photo folder. */
export function startProcess(
  { databaseName, mediaDir }: Pick<TestServer, 'databaseName' | 'mediaDir'>,
  settings: Record<string, string> = {},
): Promise<ServerProcess> {
  return startListening('server/src/main.ts', {
    DATABASE_URL: urlOf(databaseName),
    MEDIA_DIR: mediaDir,
    SECRET_KEY: 'a key for development and tests only',
    PUBLIC_URL: 'https://broodbook.example',
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'broodbook@example.org',
    HOST: '127.0.0.1',
    PORT: '0',
    ...settings,
  })
}
