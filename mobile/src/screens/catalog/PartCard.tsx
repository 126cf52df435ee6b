import { StyleSheet } from 'react-native'

import Badge from '@/components/Badge'
import Row from '@/components/Row'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { type CatalogPart, getCatalogPartName, type PartImpact } from '@/domain/catalog'
import PartImage from '@/screens/catalog/PartImage'
import StockBadge from '@/screens/catalog/StockBadge'
import { getDeltaColor } from '@/theme/colors'
import { radius, spacing } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'
import { joinLabels } from '@/utils/joinLabels'
import { joinNumbersToUnits } from '@/utils/lineBreaks'

const IMAGE_SIZE = 76

interface PartCardProps {
  part: CatalogPart
  /** The line above the name. Defaults to the system, the brand and the power gain. */
  caption?: string
  buildState?: PartImpact['buildState']
  onPress: () => void
  /** Runs on a long-press, and is offered to screen readers as an action. */
  onPreview?: () => void
}

const PartCard = ({ part, caption, buildState, onPress, onPreview }: PartCardProps) => {
  const { colors } = useTheme()
  const translate = useTranslate()
  const formatter = useFormatter()
  const isTextLarge = useIsTextLarge()

  return (
    <Touchable
      onPress={() => onPress()}
      onLongPress={onPreview}
      accessibilityActions={
        onPreview && [{ name: 'longpress', label: translate('catalog.preview') }]
      }
      onAccessibilityAction={onPreview}
      style={[styles.card, !isTextLarge && styles.row, { backgroundColor: colors.surface }]}
    >
      <PartImage part={part} size={IMAGE_SIZE} width={isTextLarge ? '100%' : undefined} />
      <Stack fill={!isTextLarge} gap="none">
        <Row wrap gap="sm" rowGap="none">
          <Text variant="label" style={styles.caption}>
            {caption ?? joinLabels([translate(`parts.systems.${part.system}`), part.brand])}
          </Text>
          {caption === undefined && part.powerDeltaKw !== 0 && (
            <Text variant="captionStrong" color={getDeltaColor(part.powerDeltaKw)}>
              {formatter.formatQuantityDelta('power', part.powerDeltaKw)}
            </Text>
          )}
        </Row>
        <Text variant="bodyStrong">
          {joinNumbersToUnits(getCatalogPartName(part, formatter.locale))}
        </Text>
        <Row wrap gap="xs" style={styles.offer}>
          <Text variant="figure" style={styles.price}>
            {formatter.formatMoney(part.priceCents)}
          </Text>
          <Row wrap gap="xs" style={styles.badges}>
            {buildState && <Badge label={translate(`parts.states.${buildState}`)} />}
            <StockBadge stockQty={part.stockQty} />
          </Row>
        </Row>
      </Stack>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 10, borderRadius: radius.card },
  row: { flexDirection: 'row', alignItems: 'center' },
  caption: { flexGrow: 1, flexShrink: 1 },
  badges: { flexShrink: 1 },
  offer: { marginTop: spacing.xs },
  price: { flexGrow: 1 },
})

export default PartCard
