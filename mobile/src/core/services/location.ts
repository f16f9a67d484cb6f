export interface Coordinates {
  lat: number
  lon: number
}

/** Asks for permission if it must. Throws when the phone cannot tell where it is. */
export type Locate = () => Promise<Coordinates | 'denied'>
