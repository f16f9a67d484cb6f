import { screen } from '@testing-library/react-native'
import { light } from '@/core/theme'
import { aDevice, devicesHandlers } from '../../memoryServer/devices'
import { expectGone, expectShown, launch, phoneWithHive, tap } from '../support'

it('check 11: a scale that needs calibration has an amber badge and a marked chart', async () => {
  const { phone, hive } = await phoneWithHive()
  const scale = aDevice({ hiveId: hive.id, calibration: 'needed' })
  Object.assign(phone.server.handlers, devicesHandlers([scale]))
  await launch(phone, `/hive/${hive.id}`)

  await tap('Monitoring')

  expect(await screen.findByText('Calibration needed')).toHaveStyle({ color: light.attention })
  await screen.findByRole('img', { name: /^Weight, uncalibrated/ })
  await expectShown('Uncalibrated')
  await expectGone(/kg in \d+ days/)
})
