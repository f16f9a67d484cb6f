interface WithPhotos {
  photoKeys?: string[]
  photoKey?: string | null
  morePhotoKeys?: string[]
}

/** Every photo that a record of any type refers to, in order. */
export function photoKeysOf(fields: object): string[] {
  const { photoKeys = [], photoKey, morePhotoKeys = [] }: WithPhotos = fields
  return [...photoKeys, ...(photoKey ? [photoKey] : []), ...morePhotoKeys]
}
