import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

/** Has the screen reader say this. iOS has no live regions, and a `Text` is none on Android. */
export function announce(text: string): void {
  // Unless it is queued, VoiceOver breaks off one message for the next.
  if (Platform.OS === 'ios')
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true })
  else AccessibilityInfo.announceForAccessibility(text)
}

/** Says its text when that appears or changes on the screen in front. */
export function Announcement({ text }: { text: string }): null {
  const isFocused = useIsFocused()
  useEffect(() => {
    if (isFocused) announce(text)
  }, [text, isFocused])
  return null
}
