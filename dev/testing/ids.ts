export function countingIds(after = 0): () => string {
  let count = after
  return () => `00000000-0000-4000-8000-${String(++count).padStart(12, '0')}`
}
