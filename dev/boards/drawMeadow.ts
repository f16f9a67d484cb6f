import sharp from 'sharp'

const MEADOW = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">
  <filter id="grass">
    <feTurbulence baseFrequency="0.09 0.02" numOctaves="3"/>
    <feColorMatrix values="0.5 0 0 0 0  1 0 0 0 0.08  0.1 0 0 0 0  0 0 0 0 1"/>
  </filter>
  <rect width="1200" height="900" filter="url(#grass)"/>
  <rect width="1200" height="260" fill="#7db4e8"/>
  <rect x="480" y="340" width="240" height="300" fill="#c9803a"/>
  <rect x="460" y="310" width="280" height="40" fill="#55595e"/>
</svg>`

/** A sharp, bright photo that is not of a board: a hive in grass. */
export function drawMeadow(): Promise<Buffer> {
  return sharp(Buffer.from(MEADOW)).jpeg().toBuffer()
}
