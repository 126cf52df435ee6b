import * as SplashScreen from 'expo-splash-screen'
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'

import EmptyState from '@/components/EmptyState'
import { useTranslate } from '@/context/SettingsContext'
import { useTheme } from '@/theme/theme'

interface FatalErrorNoticeProps {
  cause: 'render' | 'storage'
  onRetry: () => void
}

/** Fills the window when the app cannot show any screen. */
const FatalErrorNotice = ({ cause, onRetry }: FatalErrorNoticeProps) => {
  const translate = useTranslate()
  const { colors } = useTheme()

  useEffect(() => SplashScreen.hide(), [])

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyState
        icon="car-wrench"
        title={translate('common.crash.title')}
        message={translate(`common.crash.${cause}`)}
        action={{ label: translate('common.retry'), onPress: onRetry }}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
})

export default FatalErrorNotice
