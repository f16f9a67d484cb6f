import { useEffect } from 'react'
import { create } from 'zustand'
import { announce } from './announce'

export interface ToastMessage {
  text: string
  failure?: boolean
  action?: { label: string; onPress(): void }
}

export const useToastMessage = create<ToastMessage | null>(() => null)

export function hideToast(): void {
  useToastMessage.setState(null, true)
}

/** Returns a function that takes the message back, for when it is no longer true. */
export function showToast(message: ToastMessage): () => void {
  useToastMessage.setState(message, true)
  announce(message.text)
  return () => {
    if (useToastMessage.getState() === message) hideToast()
  }
}

/** Stands above the screens, since a message follows the keeper from one to the next. */
export function ToastTimer(): null {
  const message = useToastMessage()
  useEffect(() => {
    if (!message) return
    const timer = setTimeout(hideToast, message.failure || message.action ? 8000 : 3000)
    return () => clearTimeout(timer)
  }, [message])
  useEffect(() => hideToast, [])
  return null
}
