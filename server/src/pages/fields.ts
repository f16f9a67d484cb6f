import { conventionsOf, type Language } from '@broodbook/domain/language'
import { z } from 'zod'
import { html, type Html } from './html'
import { pageText } from './phrases'

const INPUTS = {
  email: { name: 'email', type: 'email', autocomplete: 'email' },
  password: { name: 'password', type: 'password', autocomplete: 'current-password' },
  newPassword: { name: 'password', type: 'password', autocomplete: 'new-password' },
  confirmation: { name: 'confirmation', type: 'text', autocomplete: 'off' },
}

export type FieldName = keyof typeof INPUTS

/** What a form sends for one field. Pages check it themselves, to show the error beside it. */
export const typed = z.string().default('')

export interface FormState {
  language: Language
  /** What to put back into the fields. Never a password. */
  kept?: Partial<Record<FieldName, string>>
  wrong?: FieldName
}

export function field(which: FieldName, { language, kept, wrong }: FormState): Html {
  const t = pageText[language]
  const { name, type, autocomplete } = INPUTS[which]
  const word = conventionsOf(language).deletionWord
  const isWrong = which === wrong
  return html`<div class="field">
    <label for="${name}">${t(`${which}.label`, { word })}</label>
    <input
      id="${name}"
      name="${name}"
      type="${type}"
      value="${kept?.[which] ?? ''}"
      autocomplete="${autocomplete}"
      aria-invalid="${String(isWrong)}"
      required
    />
    ${isWrong ? html`<p role="alert">${t(`${which}.error`, { word })}</p>` : ''}
  </div>`
}
