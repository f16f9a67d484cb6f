import { miteWording, type MiteWording } from '@broodbook/domain/mites'
import { usePreferences } from '@/core/session'

export function useMiteWording(): MiteWording {
  return miteWording(usePreferences().locale)
}
