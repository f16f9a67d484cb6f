import { v5 as uuidFrom } from 'uuid'

/** Every phone must derive the same ids, so this can never change. */
const NAMESPACE = '5b1f0c7e-92d4-4c38-8a61-0e7d3f49b2a6'

/** For what two phones may both record, such as a pass, so that they make one record between them. */
export function derivedId(...parts: (string | number | null)[]): string {
  return uuidFrom(parts.join(' '), NAMESPACE)
}
