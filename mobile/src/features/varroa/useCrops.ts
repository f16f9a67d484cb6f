import { spotsOf, type BoardPhoto } from '@broodbook/domain/varroa'
import type { KeptPiece } from '@broodbook/domain/varroaAnalysis'
import { useQueries } from '@tanstack/react-query'
import { useServices, type Crop, type PhotoFolder } from '@/core/services'
import { useAccount } from '@/core/session'
import { cropSquares } from './cropSquares'
import { measure, miteLengthOn } from './usePicture'

/** The photo's sharp pieces, or else the photo as its own only piece. */
async function piecesOf(folder: PhotoFolder, photo: BoardPhoto): Promise<KeptPiece[]> {
  if (photo.pieces?.length) return photo.pieces
  const uri = await folder.uriOf(photo.key)
  if (!uri) return []
  const { width, height } = await measure(uri)
  return [{ key: photo.key, box: { left: 0, top: 0, width, height } }]
}

async function cutCrops(crop: Crop, folder: PhotoFolder, photo: BoardPhoto): Promise<Crops> {
  const pieces = await piecesOf(folder, photo)
  const boxes = pieces.map(({ box }) => box)
  const crops: Crops = {}
  for (const { key, box } of pieces) {
    const squares = cropSquares(spotsOf(photo), miteLengthOn(photo), box, boxes)
    const uri = await folder.uriOf(key)
    if (!uri || squares.size === 0) continue
    const cut = await crop(uri, [...squares.values()])
    for (const [place, spot] of [...squares.keys()].entries()) crops[spot] = cut[place]
  }
  return crops
}

/** The address of each spot's magnified picture, by the spot's number. */
type Crops = Record<number, string | undefined>

/** For each photo, once its crops are cut. */
export function useCrops(photos: BoardPhoto[]): (Crops | undefined)[] {
  const { crop } = useServices()
  const account = useAccount()
  return useQueries({
    queries: photos.map((photo) => ({
      queryKey: ['crops', photo.key, spotsOf(photo)],
      queryFn: () => cutCrops(crop, account.photos, photo),
    })),
  }).map(({ data }) => data)
}
