import { ScrollView, StyleSheet, View } from 'react-native'
import { Modal } from 'react-native-paper'

import Button from '@/components/Button'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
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

  return (
    <Modal
      visible
      theme={MODAL_THEME}
      onDismiss={() => onAnswer(false)}
      overlayAccessibilityLabel={translate('common.close')}
      contentContainerStyle={[
        styles.dialog,
        { backgroundColor: colors.surface, borderColor: colors.outline },
      ]}
    >
      <View role="alertdialog" style={styles.content}>
        <ScrollView persistentScrollbar bounces={false} contentContainerStyle={styles.texts}>
          <Text variant="title" role="heading">
            {request.title}
          </Text>
          <Text color="textSecondary">{request.message}</Text>
        </ScrollView>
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
      </View>
    </Modal>
  )
}

const styles = StyleSheet.create({
  dialog: {
    maxHeight: '90%',
    marginHorizontal: spacing.xl,
    borderWidth: 1,
    borderRadius: radius.sheet,
  },
  content: { flexShrink: 1, gap: spacing.xl, padding: spacing.xl },
  texts: { gap: spacing.sm },
})

export default ConfirmationDialog
