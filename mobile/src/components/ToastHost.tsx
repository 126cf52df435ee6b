import { KeyboardAvoidingView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message'

import Icon from '@/components/Icon'
import Text from '@/components/Text'
import type { ToastContent } from '@/components/toast'
import Touchable from '@/components/Touchable'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import { darkColors } from '@/theme/colors'
import { MIN_TOUCH_SIZE, PAGE_MARGIN, radius, spacing, TAB_BAR_HEIGHT } from '@/theme/metrics'
import { darkTheme, ThemeContext } from '@/theme/theme'

/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 130
const LARGE_TEXT_BOTTOM_OFFSET = 194

const renderMessage = ({ props, isVisible, hide }: ToastConfigParams<ToastContent>) => {
  const { message, tone = 'success', action } = props

  return (
    <ThemeContext value={darkTheme}>
      <View aria-hidden={!isVisible} style={styles.toast}>
        <Icon name={tone === 'error' ? 'alert-circle' : 'check-circle'} size={20} color={tone} />
        <Text variant="secondaryMedium" onPress={() => hide()} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable
            disabled={!isVisible}
            style={styles.action}
            onPress={() => {
              hide()
              action.onPress()
            }}
          >
            <Text variant="bodyStrong" color="accentText">
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </ThemeContext>
  )
}

const toastConfig: ToastConfig = { message: renderMessage }

const ToastHost = () => {
  const insets = useSafeAreaInsets()
  const bottomOffset = useIsTextLarge() ? LARGE_TEXT_BOTTOM_OFFSET : BOTTOM_OFFSET

  // The library avoids the keyboard only on iOS, and there it covers the screen's footer button.
  return (
    <KeyboardAvoidingView
      testID="toast-host"
      behavior="padding"
      // bottomOffset also clears the home bar and the tab bar, which the keyboard covers.
      keyboardVerticalOffset={-(insets.bottom + TAB_BAR_HEIGHT)}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <View style={styles.overlay}>
        <Toast
          config={toastConfig}
          type="message"
          position="bottom"
          avoidKeyboard={false}
          bottomOffset={insets.bottom + bottomOffset}
        />
      </View>
    </KeyboardAvoidingView>
  )
}

const styles = StyleSheet.create({
  overlay: { flex: 1, pointerEvents: 'box-none' },
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    marginHorizontal: PAGE_MARGIN,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: darkColors.outline,
  },
  // An action that would leave the message less than this width wraps under it.
  message: { flexGrow: 1, flexBasis: '45%', paddingVertical: spacing.lg },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
})

export default ToastHost
