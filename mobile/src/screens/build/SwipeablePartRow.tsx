import { useNavigation } from '@react-navigation/native'
import { memo, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { SwipeRow } from 'react-native-swipe-list-view'

import type { SheetAction } from '@/components/ActionSheet'
import Icon from '@/components/Icon'
import ListItem from '@/components/ListItem'
import ListRow from '@/components/ListRow'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useFormatter, useTranslate } from '@/context/SettingsContext'
import { calculatePartCostCents, getPartName } from '@/domain/build'
import type { BuildPart } from '@/domain/records'
import { describePart } from '@/screens/build/partTexts'
import StationaryContent from '@/screens/build/StationaryContent'
import { usePartActions } from '@/screens/build/usePartActions'
import type { ColorName } from '@/theme/colors'
import { SYSTEM_ICONS } from '@/theme/icons'
import { useTheme } from '@/theme/theme'
import { joinNumbersToUnits } from '@/utils/lineBreaks'

const ACTION_WIDTH = 80

interface SwipeablePartRowProps {
  part: BuildPart
  isFirst: boolean
  isLast: boolean
  /** Lets the list stop scrolling during a swipe. */
  onScrollEnabledChange: (isEnabled: boolean) => void
}

const SwipeablePartRow = ({
  part,
  isFirst,
  isLast,
  onScrollEnabledChange,
}: SwipeablePartRowProps) => {
  const navigation = useNavigation()
  const translate = useTranslate()
  const formatter = useFormatter()
  const { colors } = useTheme()
  const { stateAction, deleteAction } = usePartActions(part)
  const swipeRow = useRef<SwipeRow<unknown>>(null)
  const [isOpen, setIsOpen] = useState(false)
  const actions = [stateAction, deleteAction]

  const renderAction = (action: SheetAction, background: ColorName) => (
    <Touchable
      style={[styles.action, { backgroundColor: colors[background] }]}
      onPress={() => {
        swipeRow.current?.closeRow()
        action.onPress()
      }}
    >
      <Icon name={action.icon} size={22} color="surface" />
      <Text variant="captionStrong" color="surface" allowFontScaling={false}>
        {action.label}
      </Text>
    </Touchable>
  )

  const handlePress = () => {
    if (isOpen) {
      swipeRow.current?.closeRow()
    } else {
      navigation.navigate('BuildPart', { vehicleId: part.vehicleId, partId: part.id })
    }
  }

  return (
    <ListItem isFirst={isFirst} isLast={isLast}>
      <SwipeRow
        ref={swipeRow}
        style={styles.swipeRow}
        disableRightSwipe
        closeOnRowPress={false}
        recalculateHiddenLayout
        rightOpenValue={-ACTION_WIDTH * actions.length}
        stopRightSwipe={-ACTION_WIDTH * actions.length}
        swipeToOpenPercent={25}
        setScrollEnabled={onScrollEnabledChange}
        onRowOpen={() => setIsOpen(true)}
        onRowClose={() => setIsOpen(false)}
      >
        <View aria-hidden={!isOpen} style={styles.actions}>
          {renderAction(stateAction, part.state === 'installed' ? 'textSecondary' : 'success')}
          {renderAction(deleteAction, 'error')}
        </View>
        <StationaryContent>
          <ListRow
            icon={SYSTEM_ICONS[part.system]}
            title={joinNumbersToUnits(getPartName(part, formatter.locale))}
            subtitle={describePart(translate, formatter, part)}
            detail={
              part.priceCents !== null && (
                <Text variant="figureSmall">
                  {formatter.formatRoundedMoney(calculatePartCostCents(part))}
                </Text>
              )
            }
            onPress={handlePress}
            accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
            onAccessibilityAction={(event) =>
              actions.find(({ label }) => label === event.nativeEvent.actionName)?.onPress()
            }
          />
        </StationaryContent>
      </SwipeRow>
    </ListItem>
  )
}

const styles = StyleSheet.create({
  swipeRow: { overflow: 'hidden' },
  actions: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 2 },
})

export default memo(SwipeablePartRow)
