import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import Icon, { type IconName } from '@/components/Icon'
import IconTile from '@/components/IconTile'
import Text from '@/components/Text'
import Touchable, { type TouchableProps } from '@/components/Touchable'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import type { ColorName } from '@/theme/colors'
import { spacing } from '@/theme/metrics'

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string
  subtitle?: string
  icon?: IconName
  /** Colours the title and the icon. */
  color?: ColorName
  /** A figure or a badge: at the end of the row, or under the subtitle when the text is large. */
  detail?: ReactNode
  trailing?: ReactNode
  hasChevron?: boolean
  /** Shown under the subtitle. */
  children?: ReactNode
}

const ListRow = ({
  title,
  subtitle,
  icon,
  color,
  detail,
  trailing,
  hasChevron,
  children,
  ...touchableProps
}: ListRowProps) => {
  const isTextLarge = useIsTextLarge()
  const hasIcon = icon !== undefined && !isTextLarge

  const content = (
    <>
      {hasIcon && <IconTile icon={icon} color={color} />}
      <View style={[styles.texts, !hasIcon && styles.textsWithoutIcon]}>
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {children}
        {isTextLarge && detail ? <View style={styles.stackedDetail}>{detail}</View> : null}
      </View>
      {!isTextLarge && detail}
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={22} color="textSecondary" />}
    </>
  )

  return touchableProps.onPress ? (
    <Touchable style={styles.row} {...touchableProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  )
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1 },
  stackedDetail: { flexDirection: 'row', paddingTop: spacing.xs },
  textsWithoutIcon: { paddingLeft: spacing.xs },
})

export default ListRow
