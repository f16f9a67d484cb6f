import type { Obstacle, Rating } from '@broodbook/domain/weather'
import type { LucideIcon } from 'lucide-react-native'
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark'
import CloudRain from 'lucide-react-native/icons/cloud-rain'
import CloudSunRain from 'lucide-react-native/icons/cloud-sun-rain'
import Moon from 'lucide-react-native/icons/moon'
import Sun from 'lucide-react-native/icons/sun'
import Thermometer from 'lucide-react-native/icons/thermometer'
import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake'
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun'
import Wind from 'lucide-react-native/icons/wind'
import type { Tone } from '@/core/theme'

const ICONS: Record<Obstacle, LucideIcon> = {
  dark: Moon,
  rain: CloudRain,
  cold: ThermometerSnowflake,
  windy: Wind,
  veryHot: ThermometerSun,
  noData: CircleQuestionMark,
  unknown: CircleQuestionMark,
  showers: CloudSunRain,
  cool: Thermometer,
  breezy: Wind,
  hot: ThermometerSun,
}

export function iconFor(obstacle: Obstacle | null): LucideIcon {
  return obstacle ? ICONS[obstacle] : Sun
}

const TONES: Record<Rating, Tone> = { good: 'good', fair: 'attention', poor: 'inkSoft' }

export function toneFor(rating: Rating | null): Tone {
  return rating ? TONES[rating] : 'inkQuiet'
}
