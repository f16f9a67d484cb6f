import { escape } from 'es-toolkit'

export interface Html {
  markup: string
}

/** A template in which every string is escaped. Only another template goes in as markup. */
export function html(parts: TemplateStringsArray, ...values: (string | Html)[]): Html {
  const safe = values.map((value) => (typeof value === 'string' ? escape(value) : value.markup))
  return { markup: String.raw({ raw: parts }, ...safe) }
}

export function joined(parts: Html[]): Html {
  return { markup: parts.map(({ markup }) => markup).join('') }
}
