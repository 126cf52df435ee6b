import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native'
import { Modal } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import Button from '@/components/Button'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import type { ConfirmationRequest } from '@/context/ConfirmationContext'
import { useTranslate } from '@/context/SettingsContext'
import { radius, spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

const MODAL_THEME = { colors: { backdrop: '#00000080' } }

interface ConfirmationDialogProps {
  request: ConfirmationRequest
  onAnswer: (isConfirmed: boolean) => void
}

const ConfirmationDialog = ({ request, onAnswer }: ConfirmationDialogProps) => {
  const { colors } = useTheme()
  const translate = useTranslate()
  const inset = useIsTextLarge() ? spacing.lg : spacing.xl
  const { top, bottom } = useSafeAreaInsets()
  // Not a percentage: on iOS, Paper wraps the content in a view that has no height of its own.
  const maxHeight = useWindowDimensions().height - top - bottom - spacing.sm

  return (
    <Modal
      visible
      theme={MODAL_THEME}
      onDismiss={() => onAnswer(false)}
      overlayAccessibilityLabel={translate('common.close')}
      contentContainerStyle={[
        styles.dialog,
        { marginHorizontal: inset, backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      {/* The buttons scroll with the message, so that they are never shown without its end. */}
      <ScrollView
        role="alertdialog"
        persistentScrollbar
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={[styles.scrollView, { maxHeight }]}
        contentContainerStyle={{ gap: inset, padding: inset }}
      >
        <Stack gap="sm">
          <Text variant="title" role="heading">
            {request.title}
          </Text>
          <Text color="textSecondary">{request.message}</Text>
        </Stack>
        <Stack gap="sm">
          <Button
            variant={request.isDestructive ? 'destructive' : 'primary'}
            label={request.confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <Button
            variant="secondary"
            label={request.cancelLabel ?? translate('common.cancel')}
            onPress={() => onAnswer(false)}
          />
        </Stack>
      </ScrollView>
    </Modal>
  )
}

const styles = StyleSheet.create({
  dialog: { borderWidth: 1, borderRadius: radius.sheet },
  scrollView: { flexGrow: 0, borderRadius: radius.sheet },
})

export default ConfirmationDialog
