import type { Hive } from '@broodbook/domain/records'
import { chunk } from 'es-toolkit/array/chunk'
import { escape } from 'es-toolkit/string/escape'
import qrcode from 'qrcode-generator'
import type { Printable } from '@/core/services'
import { labelCode } from './labelCode'

export const PAPERS = ['A4', 'Letter'] as const

export type Paper = (typeof PAPERS)[number]

const POINTS: Record<Paper, { width: number; height: number }> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
}
const MARGIN = 28
export const LABELS_PER_PAGE = 12
const LONG_NAME = 14
const BLANK_PAGE = '<section>&nbsp;</section>'

function label({ id, name }: Pick<Hive, 'id' | 'name'>): string {
  // Level Q still reads with a quarter of the code under propolis.
  const code = qrcode(0, 'Q')
  code.addData(labelCode(id))
  code.make()
  return `<div class="label">${code.createSvgTag({ scalable: true })}
    <b class="${name.length > LONG_NAME ? 'long' : 'short'}">${escape(name)}</b><small>Broodbook</small></div>`
}

/** Labels are cut out, so on paper that is printed on both sides each back stays blank. */
export function labelSheet(
  hives: Pick<Hive, 'id' | 'name'>[],
  paper: Paper,
  bothSides = false,
): Printable {
  const pages = chunk(hives, LABELS_PER_PAGE).map(
    (some) => `<section>${some.map(label).join('')}</section>`,
  )
  const html = `<!doctype html><meta charset="utf-8"><title>Broodbook</title>
    <style>
      @page { size: ${paper}; margin: ${MARGIN}pt }
      body { margin: 0; font-family: sans-serif }
      section { display: flex; flex-wrap: wrap }
      section + section { break-before: page }
      .label { box-sizing: border-box; width: 33.3%; height: 178pt; padding: 6pt; border: 0.5pt dashed #999;
        display: flex; flex-direction: column; align-items: center; justify-content: center;
        text-align: center; overflow-wrap: anywhere }
      svg { width: 112pt; height: 112pt; flex: none }
      .short { font-size: 18pt }
      .long { font-size: 9pt }
      small { font-size: 7pt; color: #555 }
    </style>${pages.join(bothSides ? BLANK_PAGE : '')}`
  return { html, ...POINTS[paper], margin: MARGIN }
}
