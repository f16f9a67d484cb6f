import { crop } from '@/device/crop'
import { inMemory } from './support/pictures'

const BOXES = [
  { left: 10, top: 20, width: 60, height: 50 },
  { left: 900, top: 700, width: 64, height: 64 },
]

it('cuts out each box, and frees every picture', async () => {
  expect(await crop('2000x1500.jpg', BOXES)).toEqual(['60x50+10+20.jpeg', '64x64+900+700.jpeg'])
  expect(inMemory.size).toBe(0)
})

it('fails for a photo that cannot be read', async () => {
  await expect(crop('gone.jpg', BOXES)).rejects.toThrow('Not a picture')
})
