export * from './drawBoard'
export * from './drawMeadow'
