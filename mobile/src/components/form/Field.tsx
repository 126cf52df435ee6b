import type { ReactNode } from 'react'
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

import Row from '@/components/Row'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { BUTTON_HEIGHT, radius, spacing } from '@/theme/metrics'

export interface FieldProps {
  label: string
  /** Shown at the end of the label's line, such as a character count. */
  labelDetail?: string
  hint?: string
  error?: string
  style?: StyleProp<ViewStyle>
}

/** A label above a control, and its error or hint below. */
const Field = ({
  label,
  labelDetail,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }) => (
  <Stack gap="xs" style={style}>
    <Row wrap justify="space-between" rowGap="none">
      <Text variant="secondary" style={styles.label}>
        {label}
      </Text>
      {labelDetail ? <Text variant="secondary">{labelDetail}</Text> : null}
    </Row>
    {children}
    {error ? (
      <Text variant="caption" color="error" role="alert">
        {error}
      </Text>
    ) : null}
    {hint && !error ? <Text variant="caption">{hint}</Text> : null}
  </Stack>
)

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderRadius: radius.control,
  },
})

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
})

export default Field
