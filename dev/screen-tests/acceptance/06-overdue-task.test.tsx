import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { inDays } from '../../testing/records'
import {
  expectShown,
  fireEventAsync,
  launch,
  phoneWithHive,
  screen,
  tap,
  textsInList,
} from '../support'

const TITLES = /^(Overdue|Done|Add supers)$/

it('check 6: a task due yesterday is overdue, and a swipe moves it to Done', async () => {
  const { phone, hive } = await phoneWithHive()
  await phone.add('task', { hiveId: hive.id, title: 'Add supers', dueAt: inDays(-1) })
  await launch(phone)
  await tap('Tasks, 1 waiting')
  await expectShown('Overdue')
  expect(textsInList(TITLES)).toEqual(['Overdue', 'Add supers'])

  // A row has no width here, so the finger's own movement is left to the end-to-end test.
  await fireEventAsync(screen.UNSAFE_getByType(Swipeable), 'swipeableWillOpen')

  await expectShown('Done')
  expect(textsInList(TITLES)).toEqual(['Done', 'Add supers'])
})
