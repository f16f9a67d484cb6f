import type { Apiary } from '@broodbook/domain/records'
import type { Option } from '@/core/forms'
import type { HiveSummary } from './overview'

export function hiveOptions(hives: HiveSummary[]): Option<string>[] {
  return hives.map(({ id, name, apiaryName }) => ({ value: id, label: `${name} · ${apiaryName}` }))
}

export function apiaryOptions(apiaries: Pick<Apiary, 'id' | 'name'>[]): Option<string>[] {
  return apiaries.map(({ id, name }) => ({ value: id, label: name }))
}
