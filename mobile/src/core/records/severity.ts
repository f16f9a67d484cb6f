import type { Severity } from '@broodbook/domain/records'
import type { Status } from '@/core/theme'

export const SEVERITY_STATUS: Record<Severity, Status> = {
  low: 'good',
  moderate: 'attention',
  high: 'danger',
}
