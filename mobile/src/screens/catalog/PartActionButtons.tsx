import { StyleSheet, useWindowDimensions } from 'react-native'

import Button from '@/components/Button'
import Row from '@/components/Row'
import Stack from '@/components/Stack'
import Text from '@/components/Text'
import { useIsTextLarge } from '@/components/useIsTextLarge'
import { useTranslate } from '@/context/SettingsContext'
import type { PartImpact } from '@/domain/catalog'
import type { PartActions } from '@/screens/catalog/usePartActions'

const MIN_WIDTH_FOR_CART_ICON = 360

interface PartActionButtonsProps {
  actions: PartActions
  buildState: PartImpact['buildState']
  isOutOfStock: boolean
}

const PartActionButtons = ({ actions, buildState, isOutOfStock }: PartActionButtonsProps) => {
  const translate = useTranslate()
  const { width } = useWindowDimensions()
  const buttonStyle = useIsTextLarge() ? styles.fullWidthButton : styles.button

  return (
    <Stack gap="sm">
      {isOutOfStock && (
        <Text variant="secondary" align="center">
          {translate('catalog.outOfStockHint')}
        </Text>
      )}
      <Row wrap gap="sm" align="stretch">
        <Button
          variant="secondary"
          icon={buildState ? 'check' : undefined}
          label={translate(buildState ? `parts.states.${buildState}` : 'catalog.addToPlan')}
          isDisabled={buildState !== null || actions.isSaving}
          onPress={actions.addToPlan}
          style={buttonStyle}
        />
        <Button
          icon={width < MIN_WIDTH_FOR_CART_ICON ? undefined : 'cart-plus'}
          label={translate('catalog.addToCart')}
          isDisabled={isOutOfStock || actions.isSaving}
          onPress={actions.addToCart}
          style={buttonStyle}
        />
      </Row>
    </Stack>
  )
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
  fullWidthButton: { width: '100%' },
})

export default PartActionButtons
