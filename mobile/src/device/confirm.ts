import { Alert } from 'react-native'
import type { Question } from '@/core/services'

export function confirm(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      question.title,
      question.message,
      [
        { text: question.cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: question.confirmLabel,
          style: question.destructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    )
  })
}
