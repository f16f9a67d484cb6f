import { dayOf } from '@broodbook/domain/dates'
import { formatsFor, terms } from '@broodbook/domain/language'
import { add, addNote } from '../add'
import { list } from '../gathering'
import { addReadings } from '../readings'
import { hiveAddressOf, kgOf, recorded, timeOf, withUnit, type Account } from './account'
import { findingsOf } from './findings'
import type { Apiary, Hive, Inspection, Measurement } from './format'

function countsSeams({ ask, t }: Account, { id, name, settings }: Apiary): boolean {
  const answer = ask({
    key: `strength ${id}`,
    topic: 'words',
    question: t('ask.strength', { text: name }),
    options: (['counted', 'rated'] as const).map((value) => ({
      value,
      label: t(`strength.${value}`),
    })),
    value: settings?.inspectionType === 'data_driven' ? 'counted' : 'rated',
    doubtful: !settings?.inspectionType,
  })
  return answer === 'counted'
}

/** A weight of one side or one box is not the hive's. */
function wholeKgOf({ metric, value, unit, side, boxId }: Measurement): number | undefined {
  return metric === 'weight' && !side && !boxId ? kgOf(value, unit) : undefined
}

function weighedAt({ id, status }: Inspection, hive: Hive): Measurement | undefined {
  if (status !== 'COMPLETED') return
  return hive.measurements.find((one) => one.inspectionId === id && wholeKgOf(one) !== undefined)
}

/** Only a completed one took place. One that is planned is a task, and a cancelled one a note. */
export function addInspection(
  account: Account,
  apiary: Apiary,
  hive: Hive,
  inspection: Inspection,
): void {
  const {
    id,
    date,
    isAllDay,
    status,
    temperature,
    notes,
    observations,
    audioRecordings,
    ...others
  } = inspection
  const { preferences, exportedAt } = account
  const where = hiveAddressOf(apiary, hive)
  const findings = findingsOf(inspection, () => countsSeams(account, apiary))
  const texts = [
    ...notes.map(({ text }) => text),
    ...observations.map((one) => one.notes),
    ...audioRecordings.map(({ transcription }) => transcription),
  ]
  const rest = {
    ...findings.rest,
    temperature:
      typeof temperature === 'number' && formatsFor(preferences).temperature(temperature),
    ...recorded(others),
  }
  const item = { id, where, at: timeOf(date, hive), texts, rest }
  const title = terms[preferences.locale]('record.inspection')
  for (const { fileName } of audioRecordings)
    list(account, where, 'passedOver', { cause: 'attachment', text: fileName })

  if (status === 'COMPLETED') {
    const photos = account.photosOfInspection[id] ?? []
    const weighed = weighedAt(inspection, hive)
    const captioned = { ...rest, photo: photos.flatMap(({ caption }) => caption || []) }
    add(
      account,
      'inspection',
      { ...item, photos, rest: captioned },
      { ...findings.fields, weightKg: weighed && wholeKgOf(weighed) },
    )
  } else if (status === 'SCHEDULED' || status === 'OVERDUE') {
    add(account, 'task', { ...item, id: `${id} planned` }, { title })
  } else {
    const at = date > exportedAt ? dayOf(exportedAt) : item.at
    addNote(account, {
      id: `${id} cancelled`,
      where,
      at,
      texts: [title, ...texts],
      rest: { status, date, ...rest },
    })
  }
}

export function addMeasurements(account: Account, apiary: Apiary, hive: Hive): void {
  const inInspections = new Set(hive.inspections.map((one) => weighedAt(one, hive)))
  const readings = hive.measurements
    .filter((one) => !inInspections.has(one))
    .map((one) => {
      const { id, metric, value, unit, recordedAt, boxId, source, ...others } = one
      const weightKg = wholeKgOf(one)
      const box = hive.boxes.find((own) => own.id === boxId)
      const rest = {
        [metric]: weightKg === undefined && withUnit(value, unit),
        box: box ? box.position + 1 : Boolean(boxId),
        ...recorded(others),
      }
      return { id, at: timeOf(recordedAt, hive), weightKg, rest }
    })
  addReadings(account, hiveAddressOf(apiary, hive), readings)
}
