export interface Question {
  title: string
  message?: string
  confirmLabel: string
  cancelLabel: string
  destructive?: boolean
}

export interface DatePickerProps {
  title: string
  mode: 'date' | 'time'
  value: Date
  maximum?: Date
  onPick(value: Date): void
  onCancel(): void
}
