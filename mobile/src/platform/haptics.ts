import { impactAsync, notificationAsync, NotificationFeedbackType } from 'expo-haptics'

import type { Haptics } from '@/platform/types'

// A phone without a vibration motor rejects, and nothing depends on the feedback.
const ignoreError = () => undefined

export const nativeHaptics: Haptics = {
  playImpact: () => void impactAsync().catch(ignoreError),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success).catch(ignoreError),
}
