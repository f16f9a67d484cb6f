import type { Apiary } from '@broodbook/domain/records'
import type { HiveSummary } from '@/core/data'
import type { Option } from '@/core/forms'

/** Two apiaries may each have an H1. */
export function fullName({ name, apiaryName }: Pick<HiveSummary, 'name' | 'apiaryName'>): string {
  return `${name} · ${apiaryName}`
}

export function hiveOptions(hives: HiveSummary[]): Option<string>[] {
  return hives.map((hive) => ({ value: hive.id, label: fullName(hive) }))
}

export function apiaryOptions(apiaries: Pick<Apiary, 'id' | 'name'>[]): Option<string>[] {
  return apiaries.map(({ id, name }) => ({ value: id, label: name }))
}

export function spansApiaries(hives: Pick<HiveSummary, 'apiaryId'>[]): boolean {
  return hives.some(({ apiaryId }) => apiaryId !== hives[0]?.apiaryId)
}
