const JSON_LIMITS = { depth: 64, listLength: 25_000, values: 1_500_000 }

/**
 * Says which limit a JSON text is past, if any, without parsing it. A body within the limit on
 * bytes can hold ten million empty objects, and parsing those stops the process for seconds.
 */
export function excessOf(json: string): string | null {
  const outerLengths: number[] = []
  let length = 0
  let values = 0

  for (let place = 0; place < json.length; place++) {
    const sign = json[place]
    if (sign === '"') {
      place = endOfText(json, place)
    } else if (sign === '[' || sign === '{') {
      outerLengths.push(length)
      length = 1
      values += 1
    } else if (sign === ']' || sign === '}') {
      length = outerLengths.pop() ?? 0
    } else if (sign === ',') {
      length += 1
      values += 1
    }

    if (outerLengths.length > JSON_LIMITS.depth) return `${JSON_LIMITS.depth} levels`
    if (length > JSON_LIMITS.listLength) return `${JSON_LIMITS.listLength} items in one list`
    if (values > JSON_LIMITS.values) return `${JSON_LIMITS.values} values`
  }
  return null
}

function endOfText(json: string, start: number): number {
  let place = start + 1
  while (place < json.length && json[place] !== '"') place += json[place] === '\\' ? 2 : 1
  return place
}
