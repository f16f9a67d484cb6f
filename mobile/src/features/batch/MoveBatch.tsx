import { formerApiaries, listNames, nameKey, type Place } from '@broodbook/domain/hives'
import { dotted } from '@broodbook/domain/language'
import { field } from '@broodbook/domain/records'
import { countBy } from 'es-toolkit/array/countBy'
import { unionBy } from 'es-toolkit/array/unionBy'
import type { ReactNode } from 'react'
import { z } from 'zod'
import { moveHives, readYards, type HiveSummary } from '@/core/data'
import { InstantField, PickerField } from '@/core/forms'
import { apiaryOptions, FoulbroodCheck } from '@/core/hives'
import { InvalidFields } from '@/core/journal'
import { useJournalSnapshot } from '@/core/session'
import { Loaded, Notice } from '@/core/ui'
import { BatchForm } from './BatchForm'
import { LeaveOut } from './LeaveOut'
import { useBatch, type Yard } from './useBatch'
import { useText } from './useText'

/** In place of an apiary's id: each hive goes to the apiary that it came from. */
const BACK = 'back'

const moveSchema = z.object({ apiaryId: z.string(), at: field.instant })

type Standing = Pick<HiveSummary, 'id' | 'name' | 'apiaryId'>

interface Props {
  yard: Yard
  apiaries: Place[]
  /** Living or not, since a dead hive keeps its name. */
  hives: Standing[]
  cameFrom: Map<string, Place>
}

interface Load {
  to: Place
  movers: Standing[]
}

function clashesOf({ to, movers }: Load, hives: Standing[]): Standing[] {
  const there = hives.filter(({ apiaryId }) => apiaryId === to.id)
  const uses = countBy(
    unionBy(movers, there, ({ id }) => id),
    ({ name }) => nameKey(name),
  )
  return movers.filter(({ name }) => uses[nameKey(name)] !== 1)
}

export function MoveBatch({ yard }: { yard: Yard }): ReactNode {
  const query = useJournalSnapshot([], async (db) => {
    const yards = await readYards(db)
    return { apiaries: yards.apiaries, hives: yards.hives, cameFrom: formerApiaries(yards) }
  })
  return <Loaded query={query}>{(found) => <MoveForm yard={yard} {...found} />}</Loaded>
}

function MoveForm({ yard, apiaries, hives, cameFrom }: Props): ReactNode {
  const t = useText()

  function loadsOf(chosen: Standing[], apiaryId: string | null): Load[] {
    const goalOf = ({ id }: Standing): string | null =>
      apiaryId === BACK ? (cameFrom.get(id)?.id ?? null) : apiaryId
    return apiaries
      .map((to) => ({ to, movers: chosen.filter((hive) => goalOf(hive) === to.id) }))
      .filter(({ movers }) => movers.length > 0)
  }

  const initial: { apiaryId: string | null; at: string } = {
    apiaryId: null,
    at: new Date().toISOString(),
  }
  const batch = useBatch('move', yard, {
    schema: moveSchema,
    initial,
    async write(act, { apiaryId, at }, chosen) {
      const loads = loadsOf(chosen, apiaryId)
      if (loads.flatMap(({ movers }) => movers).length < chosen.length) {
        throw new InvalidFields({ apiaryId: 'invalid' })
      }
      for (const { to, movers } of loads) {
        const unnamed = movers.map(({ id }) => ({ id }))
        await moveHives(act, unnamed, to.id, { at })
      }
    },
  })

  const { chosen } = batch.choice
  const goesBack = batch.values.apiaryId === BACK
  const loads = loadsOf(chosen, batch.values.apiaryId)
  const clashes = loads.flatMap((load) => clashesOf(load, hives))
  const staying = chosen.filter(({ id }) => !cameFrom.has(id))
  const canGoBack = goesBack || staying.length < chosen.length
  const options = [
    ...(canGoBack ? [{ value: BACK, label: t('back.option') }] : []),
    ...apiaryOptions(apiaries.filter(({ id }) => id !== yard.apiaryId)),
  ]

  return (
    <BatchForm batch={batch}>
      <FoulbroodCheck
        apiaryIds={[...loads.map(({ to }) => to.id), ...chosen.map(({ apiaryId }) => apiaryId)]}
      />
      <PickerField label={t('moveTo')} options={options} {...batch.bind('apiaryId')} />
      {apiaries.length === 1 && <Notice message={t('noOtherApiary')} />}
      {goesBack &&
        loads.map(({ to, movers }) => (
          <Notice key={to.id} message={dotted(to.name, listNames(movers))} />
        ))}
      {goesBack && (
        <LeaveOut
          choice={batch.choice}
          hives={staying}
          why={(names) => t('back.nowhere', { names })}
        />
      )}
      {clashes.length > 0 && (
        <Notice status="danger" message={t('clashes', { names: listNames(clashes) })} />
      )}
      <InstantField label={t('when')} notFuture {...batch.bind('at')} />
    </BatchForm>
  )
}
