import { createContext, use } from 'react'
import { light, type Palette } from './palettes'

export const PaletteContext = createContext(light)

export function useColors(): Palette {
  return use(PaletteContext)
}
