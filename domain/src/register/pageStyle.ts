import { MARK_PATH } from '../brand'

/** A4 on its side, in points. */
export const REGISTER_PAPER = { width: 842, height: 595, margin: 36 } as const

export const BRAND = `<div class="brand">
  <svg viewBox="0 0 100 100"><path fill-rule="evenodd" d="${MARK_PATH}"/></svg>Broodbook
</div>`

export const pageStyle = (footer: string): string => `
@page {
  margin: ${REGISTER_PAPER.margin}pt;
  @bottom-left { content: '${footer}'; font: 7.5pt sans-serif; color: #5e5446; }
  @bottom-right { content: counter(page) ' / ' counter(pages); font: 7.5pt sans-serif; color: #5e5446; }
}
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: #1b1610; font: 8.5pt/1.35 -apple-system, Roboto, Arial, sans-serif; }
header { display: flex; justify-content: space-between; align-items: flex-start; gap: 24pt; }
h1 { margin: 0 0 2pt; font-size: 19pt; line-height: 1.1; }
p { margin: 0; }
.brand { display: flex; align-items: center; gap: 5pt; font-size: 12pt; font-weight: 700; }
.brand svg { width: 20pt; height: 20pt; fill: #33291b; }
.blanks { display: flex; gap: 18pt; margin-top: 30pt; }
.blanks span { flex: 1; padding-top: 2pt; border-top: 0.5pt solid #5e5446; }
.keeper { display: flex; align-items: flex-end; gap: 18pt; min-height: 30pt; font-size: 10pt; }
.keeper div { flex: 1; min-width: 0; overflow-wrap: break-word; }
.keeper + .blanks { margin-top: 0; }
.blanks, .quiet { color: #5e5446; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tbody, footer { break-inside: avoid; }
th, td { padding: 4pt 5pt; text-align: left; vertical-align: top; overflow-wrap: break-word; }
th { background: #f3efe8; font-size: 7.5pt; }
th.apiary { padding: 14pt 0 4pt; background: none; font-size: 12pt; }
tbody { border-bottom: 0.5pt solid #d8d0c2; }
.note { padding-block: 0; }
.note p { margin-bottom: 4pt; font-style: italic; white-space: pre-wrap; }
.missing { color: #854c00; font-weight: 700; }
footer { padding-top: 10pt; }
`
