// Any message may quote a note, a file's name or a token. Only these phrases are kept of one.
const SAFE_PHRASES = [
  // SQLite and the file system
  /no such (table|column|index|function): [\w.]+/,
  /has no column named \w+|duplicate column name: \w+|(table|index) `?\w+`? already exists/,
  /(UNIQUE|NOT NULL|CHECK) constraint failed: [\w.]+/,
  /database or disk is full|no space left|disk I\/O error|no such file|permission denied/i,
  /database is locked|disk image is malformed|file is not a database|unable to open database/,
  /readonly database|syntax error|too many SQL variables|connection is not open|closed resource/,
  // JavaScript and React
  /of (undefined|null)|is not (a function|iterable)|Invalid time value|out of memory/i,
  /Maximum (call stack size|update depth) exceeded|Too many re-renders|Rendered (more|fewer) hooks/,
  /Text strings must be rendered|not valid as a React child|Element type is invalid/,
  // axios
  /Network Error|timeout of \d+ms exceeded/,
]

export function safePhrasesIn(message: string): string[] {
  return SAFE_PHRASES.flatMap((phrase) => phrase.exec(message)?.[0] ?? [])
}
