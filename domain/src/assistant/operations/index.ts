import type { Operation } from '../details'
import type { Finding } from '../finding'
import { compare, rank } from './compare'
import { having, lacking } from './having'
import { latest, list, longestAgo, whenLast } from './records'
import { studyOf, type Study, type Task } from './study'
import { average, perApiary, perMonth, total } from './totals'
import { trend } from './trend'

const OPERATORS: Record<Operation, (study: Study) => Finding> = {
  latest,
  list,
  whenLast,
  longestAgo,
  most: rank,
  least: rank,
  above: compare,
  below: compare,
  atLeast: compare,
  atMost: compare,
  exactly: compare,
  with: having,
  without: lacking,
  howMany: total,
  total,
  average,
  perApiary,
  trend: (study) => (study.measure.shape === 'deed' ? perMonth(study) : trend(study)),
  rising: trend,
  falling: trend,
}

export function operate(task: Task): Finding {
  const finding = OPERATORS[task.asked.operation](studyOf(task))
  const remarks = [...(finding.remarks ?? []), ...(task.measure.remarks?.(task.facts) ?? [])]
  return { ...finding, remarks }
}
