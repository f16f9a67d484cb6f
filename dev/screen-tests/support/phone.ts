import { randomUUID } from 'node:crypto'
import { mkdtempSync } from 'node:fs'
import { rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { keepErrors } from '@/core/diagnostics'
import type { Services } from '@/core/services'
import { memoryServer, type MemoryServer } from '../../memoryServer/memoryServer'
import { diskPhotoFolder } from '../../testing/photoFolder'
import { databasesIn, memoryStore } from '../../testing/storage'
import { testCamera, type TestCamera } from './standIns/camera'
import { DatePicker, testDialogs, type TestDialogs } from './standIns/dialogs'
import { testFiles, type TestFiles } from './standIns/files'
import { testNotifications, type TestNotifications } from './standIns/notifications'
import { testPrinter, type TestPrinter } from './standIns/printer'
import { testScanner, type TestScanner } from './standIns/scanner'

/** A phone made of stand-ins, which a test can set up and look into. It outlives the app on it. */
export interface Phone {
  services: Services
  server: MemoryServer
  dialogs: TestDialogs
  camera: TestCamera
  notifications: TestNotifications
  scanner: TestScanner
  printer: TestPrinter
  files: TestFiles
  disconnect(): void
  reconnect(): void
  /** Does the app's background work, as the system does now and then. */
  wake(): Promise<void>
}

const folders: string[] = []

export async function discardPhones(): Promise<void> {
  for (const folder of folders.splice(0))
    await rm(folder, { recursive: true, force: true, maxRetries: 3 })
}

export function newPhone(overrides: Partial<Services> = {}): Phone {
  const folder = mkdtempSync(join(tmpdir(), 'broodbook-phone-'))
  folders.push(folder)
  const server = memoryServer(join(folder, 'server'))
  const dialogs = testDialogs()
  const camera = testCamera(folder)
  const listeners = new Set<() => void>()
  let backgroundWork = (): Promise<void> => Promise.reject(new Error('The app is not loaded'))
  const parts = {
    notifications: testNotifications(),
    scanner: testScanner(),
    printer: testPrinter(),
    files: testFiles(),
  }

  const services: Services = {
    ...keepErrors(memoryStore(), 'Broodbook on a test phone'),
    ...parts,
    server: { url: 'https://broodbook.example', adapter: server.adapter },
    onReconnect(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    onWake: (work) => void (backgroundWork = work),
    databases: databasesIn(folder),
    secrets: memoryStore(),
    storage: memoryStore(),
    newId: randomUUID,
    languageTags: ['en-GB'],
    region: null,
    hour12: false,
    hideSplash: jest.fn(),
    setAppearance: jest.fn(),
    haptic: jest.fn(),
    confirm: dialogs.confirm,
    DatePicker,
    locate: async () => ({ lat: 52.09, lon: 5.12 }),
    photoPicker: camera,
    photoFolder: (accountId) => diskPhotoFolder(join(folder, accountId)),
    shrinkPhoto: async (photo) => photo,
    crop: async (uri, squares) => squares.map(() => uri),
    removeTemporaryFiles: jest.fn(async () => undefined),
    ...overrides,
  }

  return {
    ...parts,
    services,
    server,
    dialogs,
    camera,
    wake: () => backgroundWork(),
    disconnect() {
      server.reachable = false
    },
    reconnect() {
      server.reachable = true
      listeners.forEach((listener) => listener())
    },
  }
}
