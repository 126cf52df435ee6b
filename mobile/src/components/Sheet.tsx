import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet'
import { Portal } from '@gorhom/portal'
import { type ReactNode, useEffect } from 'react'
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import Text from '@/components/Text'
import { useTranslate } from '@/context/SettingsContext'
import { PAGE_MARGIN, radius, spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

const MAX_HEIGHT_FRACTION = 0.88

const Backdrop = (props: BottomSheetBackdropProps) => {
  const translate = useTranslate()
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={translate('common.close')}
      accessibilityHint=""
    />
  )
}

interface SheetProps {
  title?: string
  onClose: () => void
  children: ReactNode
}

/** A bottom sheet as tall as its content, open while it is mounted. It holds no text input. */
const Sheet = ({ title, onClose, children }: SheetProps) => {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const { height } = useWindowDimensions()

  useEffect(() => Keyboard.dismiss(), [])

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose()
      return true
    })
    return () => subscription.remove()
  }, [onClose])

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          maxDynamicContentSize={height * MAX_HEIGHT_FRACTION}
          backdropComponent={Backdrop}
          backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
          handleIndicatorStyle={[styles.handle, { backgroundColor: colors.gaugeBaseline }]}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
              {title ? (
                <Text variant="title" role="heading">
                  {title}
                </Text>
              ) : null}
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  )
}

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handle: { width: 40 },
  content: { gap: spacing.md, paddingHorizontal: PAGE_MARGIN },
})

export default Sheet
