import { launch, newPhone } from './support'

it('removes the older files when the app starts', async () => {
  const phone = newPhone()

  await launch(phone)

  expect(phone.services.removeTemporaryFiles).toHaveBeenCalledWith(expect.any(Date))
})
