import {
  expectShown,
  launch,
  phoneWithHive,
  screen,
  signedInPhone,
  tap,
  type,
  waitFor,
  type Phone,
} from './support'

async function sharedText(phone: Phone) {
  await tap(/^Share diagnostics/)
  await waitFor(() => expect(phone.files.shared).toHaveLength(1))
  return phone.files.shared[0].bytes.toString()
}

function failStatements({ services }: Phone, pattern: RegExp, message: string) {
  const { open } = services.databases
  services.databases.open = async (name) => {
    const { query, close } = await open(name)
    return {
      close,
      query: (sql, params) =>
        pattern.test(sql) ? Promise.reject(new Error(message)) : query(sql, params),
    }
  }
}

it('shares why a save failed, without what was written', async () => {
  const { phone, hive } = await phoneWithHive()
  failStatements(phone, /into "inspections"/, 'disk I/O error near "Secret yard"')
  await launch(phone, `/inspection/new?hiveId=${hive.id}`)
  await type('Note', 'Secret yard')
  await tap('Save')
  await expectShown('That did not work. Please try again.')

  await launch(phone, '/settings')
  const text = await sharedText(phone)

  expect(text).toContain('During: action\nError · disk I/O error')
  expect(text).not.toContain('Secret')
})

it('shares why the journal cannot be opened', async () => {
  const phone = await signedInPhone()
  failStatements(phone, /user_version/, 'database disk image is malformed')

  await launch(phone)

  expect(await sharedText(phone)).toContain('During: start\nError · disk image is malformed')
})

it('shares why a screen could not be drawn', async () => {
  const { phone, hive } = await phoneWithHive()
  phone.services.DatePicker = () => {
    throw new RangeError('Invalid time value')
  }
  const reactLog = jest.spyOn(console, 'error').mockImplementation()
  await launch(phone, `/task/new?hiveId=${hive.id}`)

  await tap(/^Date: /)

  expect(await sharedText(phone)).toContain('During: render\nRangeError · Invalid time value')
  reactLog.mockRestore()
})

it('does not call a server offline when its answer cannot be read', async () => {
  const phone = await signedInPhone()
  const answer = phone.server.handlers['POST /sync']
  phone.server.handlers['POST /sync'] = (call) => ({ ...answer(call), cursor: 7 })

  await launch(phone, '/settings')

  await screen.findAllByText('No sync: the app or the server needs an update')
  expect(await sharedText(phone)).toContain('cursor invalid_type')
})
