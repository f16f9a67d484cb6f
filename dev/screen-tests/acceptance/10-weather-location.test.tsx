import { expectShown, launch, phoneWithHive, tap } from '../support'

it('check 10: the weather panel of an apiary with no coordinates asks for a location', async () => {
  const { phone } = await phoneWithHive()
  await launch(phone)

  await tap('North Field')

  await expectShown('Set a location to see when the weather is fit to open hives.')
  await tap('Set location')
  await expectShown('Use my location')
  expect(phone.server.calls.map(({ path }) => path)).not.toContain('/weather')
})
