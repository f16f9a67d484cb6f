import type { ComponentType } from 'react'
import type { Apiary } from '@broodbook/domain/records'

export const WeatherPanel: ComponentType<{ apiary: Apiary }> = () => null
export const WeatherLine: ComponentType<{ apiary: Apiary }> = () => null
