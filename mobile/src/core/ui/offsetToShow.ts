/** A stretch of a page, from the top of its content. */
export interface Stretch {
  top: number
  height: number
}

/** The least scroll that shows `wanted`. Of something too tall for the view, it shows the top. */
export function offsetToShow(wanted: Stretch, view: Stretch): number {
  const showingItsEnd = wanted.top + wanted.height - view.height
  return Math.max(0, Math.min(wanted.top, Math.max(view.top, showingItsEnd)))
}
