import type { Box } from '@broodbook/domain/varroaAnalysis'

/** Cuts boxes, in its own pixels, out of a photo. Gives the address of a temporary file for each. */
export type Crop = (uri: string, boxes: Box[]) => Promise<string[]>
