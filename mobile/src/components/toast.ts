import { AccessibilityInfo } from 'react-native'
import Toast from 'react-native-toast-message'

const VISIBILITY_MS = 3000
const LONG_VISIBILITY_MS = 5000

export interface ToastContent {
  message: string
  tone?: 'success' | 'error'
  action?: { label: string; onPress: () => void }
}

export const showToast = (content: ToastContent): void => {
  const needsAttention = content.action !== undefined || content.tone === 'error'
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: needsAttention ? LONG_VISIBILITY_MS : VISIBILITY_MS,
  })
  AccessibilityInfo.announceForAccessibility(content.message)
}

export const hideToast = (): void => Toast.hide()
