import { renderAsync } from '@testing-library/react-native'
import { PixelRatio } from 'react-native'
import { FullDetail } from '@/core/photos'
import { screen } from './support'

it('lays a zoomable photo out with a screen pixel for each of its own, and shrinks it to fit', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(2)

  await renderAsync(<FullDetail width={400} height={300} pixelsWide={2000} />)

  const [, enlarged] = screen.UNSAFE_getAllByType('View')
  expect(enlarged).toHaveStyle({ width: 1000, height: 750, transform: [{ scale: 0.4 }] })
})
