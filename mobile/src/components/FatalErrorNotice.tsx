import * as SplashScreen from 'expo-splash-screen'
import { useEffect } from 'react'
import { ScrollView, StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import EmptyState from '@/components/EmptyState'
import { useTranslate } from '@/context/SettingsContext'
import { PAGE_MARGIN } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

interface FatalErrorNoticeProps {
  cause: 'render' | 'storage'
  onRetry: () => void
}

/** Fills the window when the app cannot show any screen. */
const FatalErrorNotice = ({ cause, onRetry }: FatalErrorNoticeProps) => {
  const translate = useTranslate()
  const { colors } = useTheme()
  const { top, bottom } = useSafeAreaInsets()

  useEffect(() => SplashScreen.hide(), [])

  return (
    <ScrollView
      style={{ backgroundColor: colors.background }}
      contentContainerStyle={[styles.content, { paddingTop: top, paddingBottom: bottom }]}
    >
      <EmptyState
        icon="car-wrench"
        title={translate('common.crash.title')}
        message={translate(`common.crash.${cause}`)}
        action={{ label: translate('common.retry'), onPress: onRetry }}
      />
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN },
})

export default FatalErrorNotice
