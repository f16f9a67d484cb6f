import type { ReactNode } from 'react'
import { View } from 'react-native'
import type { DatePickerProps, Question } from '@/core/services'

export interface TestDialogs {
  /** What the keeper says to each question. */
  answer: boolean
  asked: Question[]
  confirm(question: Question): Promise<boolean>
}

export function testDialogs(): TestDialogs {
  const dialogs: TestDialogs = {
    answer: true,
    asked: [],
    async confirm(question) {
      dialogs.asked.push(question)
      return dialogs.answer
    },
  }
  return dialogs
}

export function DatePicker(props: DatePickerProps): ReactNode {
  return <View testID="date picker" {...props} />
}
