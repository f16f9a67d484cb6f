import { z } from 'zod'
import { descriptionOf } from './descriptions'
import { kindOf, type FieldKind } from './fieldKinds'
import { RECORD_TYPES } from './recordTypes'

function typeWhenFilled(schema: z.core.$ZodType): string | undefined {
  const mayBeEmpty = schema instanceof z.ZodDefault || schema instanceof z.ZodNullable
  if (mayBeEmpty) return typeWhenFilled(schema.unwrap())
  return schema instanceof z.ZodType ? schema.type : undefined
}

// A name is of one kind in every type that has it, which a test makes sure of.
const FIELDS = new Map(
  RECORD_TYPES.flatMap((type) => Object.entries(descriptionOf(type).schema.shape)).map(
    ([name, schema]) => [name, { kind: kindOf(schema), type: typeWhenFilled(schema) }],
  ),
)

export function kindOfField(name: string): FieldKind | undefined {
  return FIELDS.get(name)?.kind
}

export function isNumberField(name: string): boolean {
  return FIELDS.get(name)?.type === 'number'
}

export const YES_OR_NO_FIELDS = [...FIELDS.keys()].filter(
  (name) => FIELDS.get(name)?.type === 'boolean',
)
