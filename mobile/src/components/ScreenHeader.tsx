import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'

import IconButton from '@/components/IconButton'
import Row from '@/components/Row'
import Text from '@/components/Text'
import { useTranslate } from '@/context/SettingsContext'
import { PAGE_MARGIN, spacing } from '@/theme/metrics'

export interface ScreenHeaderProps {
  title: string
  /** A tab's first screen has a large title and no back button. */
  isTabRoot?: boolean
  actions?: ReactNode
  /** Aligns the last action's outline, rather than its icon, with the page margin. */
  isLastActionFilled?: boolean
}

const ScreenHeader = ({ title, isTabRoot, actions, isLastActionFilled }: ScreenHeaderProps) => {
  const navigation = useNavigation()
  const translate = useTranslate()

  return (
    <Row
      gap="none"
      style={[
        styles.header,
        isTabRoot && styles.tabRootHeader,
        isLastActionFilled && styles.insetHeader,
      ]}
    >
      {!isTabRoot && (
        <IconButton
          icon="chevron-left"
          label={translate('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <Text
        variant={isTabRoot ? 'largeTitle' : 'title'}
        role={title ? 'heading' : undefined}
        numberOfLines={1}
        maxFontSizeMultiplier={isTabRoot ? 1 : 1.3}
        style={isTabRoot ? styles.largeTitle : styles.title}
      >
        {title}
      </Text>
      <Row gap="none" style={isTabRoot && styles.tabRootActions}>
        {actions}
      </Row>
    </Row>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: 52, paddingHorizontal: spacing.xs },
  tabRootHeader: { minHeight: 60, paddingLeft: PAGE_MARGIN },
  insetHeader: { paddingRight: PAGE_MARGIN },
  title: { flex: 1 },
  largeTitle: { flexGrow: 1, flexShrink: 0, paddingRight: spacing.sm },
  tabRootActions: { flexShrink: 1 },
})

export default ScreenHeader
