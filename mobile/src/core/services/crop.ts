/** In the photo's own pixels. */
export interface Square {
  left: number
  top: number
  side: number
}

/** Cuts squares out of a photo, and gives the address of a temporary file for each. */
export type Crop = (uri: string, squares: Square[]) => Promise<string[]>
