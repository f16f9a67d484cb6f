import type { BoardPhoto } from '@broodbook/domain/varroa'
import { skipToken, useQuery } from '@tanstack/react-query'
import { Image } from 'react-native'
import { usePhotoUri } from '@/core/photos'

/** On a photo of a quarter of a board. */
const USUAL_MITE_LENGTH = 0.01

export function miteLengthOn(photo: BoardPhoto): number {
  return photo.miteLength ?? USUAL_MITE_LENGTH
}

export interface Picture {
  uri: string
  width: number
  height: number
}

export function measure(uri: string): Promise<Picture> {
  return new Promise((resolve, reject) => {
    Image.getSize(uri, (width, height) => resolve({ uri, width, height }), reject)
  })
}

/** A photo with its size in pixels. */
export function usePicture(key: string): Picture | 'loading' | 'missing' {
  const { data: uri, isError } = usePhotoUri(key)
  const measured = useQuery({
    queryKey: ['picture', uri],
    queryFn: uri ? () => measure(uri) : skipToken,
  })
  return measured.data ?? (isError || measured.isError ? 'missing' : 'loading')
}
