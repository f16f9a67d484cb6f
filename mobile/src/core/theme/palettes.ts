export const light = {
  page: '#F3EFE8',
  card: '#FFFFFF',
  raised: '#E9E3D8',
  well: '#F8F5EF',
  selected: '#DAD2C5',
  /** Around a control, since no fill alone stands out from the page in sunlight. */
  edge: '#928673',
  ink: '#1B1610',
  inkSoft: '#453C30',
  inkQuiet: '#5E5446',
  action: '#33291B',
  onAction: '#FBF6EC',
  attention: '#854C00',
  attentionTint: '#F6E9D3',
  attentionEdge: '#BC8426',
  good: '#39611F',
  goodTint: '#E4EEDA',
  danger: '#A32B17',
  dangerTint: '#F8E4DF',
  info: '#1D4E89',
  infoTint: '#E0EAF6',
  /** A super in a hive's drawing. */
  super: '#BFAF8C',
  pressed: '#80786A40',
}

export type Palette = typeof light

export const dark: Palette = {
  page: '#0B0907',
  card: '#171310',
  raised: '#29231C',
  well: '#100D0A',
  selected: '#332C22',
  edge: '#706555',
  ink: '#F4EEE4',
  inkSoft: '#C4BAAB',
  inkQuiet: '#A09585',
  action: '#E6D3B0',
  onAction: '#1A140B',
  attention: '#E5A54B',
  attentionTint: '#322513',
  attentionEdge: '#94692B',
  good: '#A3BC8A',
  goodTint: '#232A1B',
  danger: '#F08D79',
  dangerTint: '#37201A',
  info: '#8FB8EE',
  infoTint: '#1A2533',
  super: '#786A50',
  pressed: '#80786A50',
}

/** The paint on a queen's back, which is the same by day and by night. */
export const QUEEN_PAINT = {
  white: '#FFFFFF',
  yellow: '#EBC531',
  red: '#D9402B',
  green: '#43A852',
  blue: '#3F83EE',
  none: 'transparent',
}

/** The ring around a mite, in a colour that nothing on a board has. */
export const MITE_RING = '#0A6CFF'
