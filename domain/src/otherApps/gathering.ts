import { sortBy } from 'es-toolkit/array/sortBy'
import {
  importPhrases,
  type Address,
  type Entry,
  type Fault,
  type ImportText,
  type Origin,
  type Outcome,
  type Problem,
  type Source,
  type Surroundings,
} from '../importing'
import { dotted } from '../language'

/** What has been read of another app's export so far. */
export interface Gathering extends Surroundings {
  app: string
  t: ImportText
  /** The ids of the photos that the zip holds. */
  photoIds: Set<string>
  entries: Entry[]
  problems: Problem[]
  /** The day of each hive's first record, by the hive's key. */
  firstDays: Map<string, string>
}

export function originOf({ app }: Gathering, { apiary, hive }: Address): Origin {
  return { line: 0, sheet: dotted(hive, apiary) || app }
}

export function list(gathering: Gathering, where: Address, outcome: Outcome, fault: Fault): void {
  gathering.problems.push({ ...originOf(gathering, where), outcome, ...fault })
}

export function sourceOf(
  app: string,
  photoIds: string[],
  gather: (gathering: Gathering) => void,
): Source {
  return (surroundings) => {
    const gathering: Gathering = {
      ...surroundings,
      app,
      t: importPhrases[surroundings.preferences.locale],
      photoIds: new Set(photoIds),
      entries: [],
      problems: [],
      firstDays: new Map(),
    }
    gather(gathering)
    // The preview shows the first entries, and an inspection has the most to check.
    const entries = sortBy(gathering.entries, [({ type }) => type !== 'inspection'])
    return { entries, problems: gathering.problems }
  }
}
