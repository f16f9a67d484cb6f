import { mapValues } from 'es-toolkit'
import type { FastifyInstance, InjectOptions } from 'fastify'

interface JsonSchema {
  type?: string
  format?: string
  enum?: unknown[]
  minimum?: number
  items?: JsonSchema
  properties?: Record<string, JsonSchema>
}

interface Operation {
  parameters?: { in: string; name: string; schema: JsonSchema }[]
  requestBody?: { content: Record<string, { schema: JsonSchema }> }
}

export interface Route extends Operation {
  /** Such as `GET /media/{key}`. */
  name: string
  method: InjectOptions['method']
  path: string
}

export interface Input {
  path: Record<string, unknown>
  query: Record<string, unknown>
  body: unknown
}

/** Read from the OpenAPI page, so that a new route is in the list without anyone adding it. */
export function routesOf(app: FastifyInstance): Route[] {
  const paths = app.swagger().paths as Record<string, Record<string, Operation>>
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, operation]) => ({
      ...operation,
      name: `${method.toUpperCase()} ${path}`,
      method: method as Route['method'],
      path,
    })),
  )
}

/** Values by field name, for what a schema cannot tell. `uuid` stands for every other UUID. */
export type Examples = Record<string, unknown> & { uuid: string }

function exampleOf(name: string, schema: JsonSchema, examples: Examples): unknown {
  if (name in examples) return examples[name]
  if (schema.properties) {
    return mapValues(schema.properties, (field, key) => exampleOf(key, field, examples))
  }
  if (schema.items) return [exampleOf(name, schema.items, examples)]
  if (schema.format === 'uuid') return examples.uuid
  if (schema.format === 'date-time') return new Date().toISOString()
  if (schema.format === 'date') return '2025-05-01'
  if (schema.type === 'string') return schema.enum?.[0] ?? 'Which hives need attention?'
  return schema.type === 'boolean' || (schema.minimum ?? 1)
}

/** An input that the route accepts. */
export function validInput(route: Route, examples: Examples): Input {
  const parametersIn = (place: string): Input['path'] =>
    Object.fromEntries(
      (route.parameters ?? [])
        .filter((parameter) => parameter.in === place)
        .map(({ name, schema }) => [name, exampleOf(name, schema, examples)]),
    )
  const body = route.requestBody?.content['application/json']?.schema
  return {
    path: parametersIn('path'),
    query: parametersIn('query'),
    body: body && exampleOf('body', body, examples),
  }
}

function queryOf(values: Record<string, unknown>): string {
  const asText = (value: unknown): string =>
    typeof value === 'string' ? value : JSON.stringify(value)
  return new URLSearchParams(mapValues(values, asText)).toString()
}

export function requestFor({ method, path }: Route, input: Input, token?: string): InjectOptions {
  const filled = path.replace(/\{(\w+)\}/g, (_, name) => queryOf({ '': input.path[name] }).slice(1))
  return {
    method,
    url: `${filled}?${queryOf(input.query)}`,
    headers: {
      'content-type': 'application/json',
      ...(token && { authorization: `Bearer ${token}` }),
    },
    payload: JSON.stringify(input.body),
  }
}
