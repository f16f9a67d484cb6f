import sharp from 'sharp'
import { demoId } from './entry'

const RECEIPT = `<svg width="600" height="800" font-family="monospace" font-size="28">
  <rect width="600" height="800" fill="#8a6f4d"/>
  <rect x="110" y="60" width="380" height="680" fill="#fbfaf6"/>
  <text x="150" y="150" font-weight="bold">Association shop</text>
  <text x="150" y="280">Thymol gel</text>
  <text x="150" y="330">40 trays</text>
  <text x="150" y="380">Batch T-4471</text>
</svg>`

/** The proof of purchase for the demo's treatments. */
export async function receiptUpload(): Promise<FormData> {
  const jpeg = await sharp(Buffer.from(RECEIPT)).jpeg().toBuffer()
  const form = new FormData()
  form.append('key', demoId('receipt'))
  form.append('file', new Blob([new Uint8Array(jpeg)]), 'receipt.jpg')
  return form
}
