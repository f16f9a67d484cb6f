import { z } from 'zod'
import { descriptionOf } from './descriptions'
import { kindOf, type FieldKind } from './fieldKinds'
import { RECORD_TYPES } from './recordTypes'

// A name means the same sort of value in every type that has it, which a test makes sure of.
const FIELDS = new Map<string, z.core.$ZodType>(
  RECORD_TYPES.flatMap((type) => Object.entries(descriptionOf(type).schema.shape)),
)

export function kindOfField(name: string): FieldKind | undefined {
  const schema = FIELDS.get(name)
  return schema && kindOf(schema)
}

function whenFilled(schema?: z.core.$ZodType): z.core.$ZodType | undefined {
  const mayBeEmpty = schema instanceof z.ZodDefault || schema instanceof z.ZodNullable
  return mayBeEmpty ? whenFilled(schema.unwrap()) : schema
}

export function isNumberField(name: string): boolean {
  return whenFilled(FIELDS.get(name)) instanceof z.ZodNumber
}

export function isYesOrNoField(name: string): boolean {
  return whenFilled(FIELDS.get(name)) instanceof z.ZodBoolean
}
