import { useNavigation } from 'expo-router'
import { goBack } from '@/core/navigation'
import { showToast } from '@/core/ui'

/** Says that it worked, and closes the screen unless the keeper left it while the server was slow. */
export function useFinish(): (text: string) => void {
  const navigation = useNavigation()
  return (text) => {
    showToast({ text })
    if (navigation.isFocused()) goBack()
  }
}
