import type { ReactNode } from 'react'
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import ScreenHeader, { type ScreenHeaderProps } from '@/components/ScreenHeader'
import { useBottomInset } from '@/components/useBottomInset'
import { PAGE_MARGIN, spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

export interface ScreenProps extends ScreenHeaderProps {
  /** Set to false when `children` is a list; give that list `screenStyles.listContent`, or
   * `useListContentStyle()` when no footer or tab bar is below it. */
  isScrollable?: boolean
  refreshControl?: ScrollViewProps['refreshControl']
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode
  children: ReactNode
}

/** The frame of every screen: safe areas, header, scrolling and keyboard avoidance. */
const Screen = ({
  isScrollable = true,
  refreshControl,
  footer,
  children,
  ...headerProps
}: ScreenProps) => {
  const { colors } = useTheme()
  const paddingTop = useSafeAreaInsets().top
  const bottomInset = useBottomInset()
  const listContentStyle = useListContentStyle()
  const paddingBottom = footer ? bottomInset : 0

  return (
    <View style={[styles.fill, { backgroundColor: colors.background, paddingBottom }]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop }]}>
        <ScreenHeader {...headerProps} />
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[
              footer ? screenStyles.listContent : listContentStyle,
              styles.scrollContent,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <View
            style={[
              styles.footer,
              !headerProps.isTabRoot && styles.separatedFooter,
              { borderColor: colors.outline },
            ]}
          >
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  )
}

export const screenStyles = StyleSheet.create({
  listContent: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN, paddingBottom: spacing.lg },
})

/** Lets content without a footer scroll under the home bar, and end above it. */
export const useListContentStyle = (): StyleProp<ViewStyle> => [
  screenStyles.listContent,
  { paddingBottom: useBottomInset() + spacing.lg },
]

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { gap: spacing.md },
  footer: { gap: spacing.sm, paddingHorizontal: PAGE_MARGIN, paddingVertical: spacing.sm },
  separatedFooter: { paddingTop: spacing.md, borderTopWidth: StyleSheet.hairlineWidth },
})

export default Screen
