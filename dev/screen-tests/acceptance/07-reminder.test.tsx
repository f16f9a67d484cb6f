import { addMinutes } from 'date-fns/addMinutes'
import { format } from 'date-fns/format'
import { startOfMinute } from 'date-fns/startOfMinute'
import { launch, phoneWithHive, pick, pickDate, tap, type, waitFor } from '../support'

it('check 7: a task due in 2 minutes gets a notification for its due time', async () => {
  const { phone, hive } = await phoneWithHive()
  phone.notifications.state = 'granted'
  await launch(phone, `/hive/${hive.id}?tab=tasks`)
  await tap('Add task')
  const due = addMinutes(startOfMinute(new Date()), 2)

  await type('Title', 'Close the feeder')
  await pickDate('Date', due)
  await pickDate('Time', due)
  await pick('Reminder', 'At the due time')
  await tap('Save')

  await waitFor(() => expect(phone.notifications.planned.size).toBe(1))
  expect([...phone.notifications.planned.values()]).toMatchObject([
    {
      at: due,
      title: 'Close the feeder',
      body: `H1 · North Field\nDue today at ${format(due, 'HH:mm')}`,
    },
  ])
})
