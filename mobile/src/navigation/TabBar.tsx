import type { BottomTabBarProps } from '@react-navigation/bottom-tabs'
import { Platform, StyleSheet, View } from 'react-native'

import Icon from '@/components/Icon'
import Text from '@/components/Text'
import Touchable from '@/components/Touchable'
import { useTranslate } from '@/context/SettingsContext'
import type { TabParamList } from '@/navigation/types'
import { FEATURE_ICONS } from '@/theme/icons'
import { TAB_BAR_HEIGHT } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

// VoiceOver has no trait for the tab role.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab'

const TabBar = ({ state, navigation, insets }: BottomTabBarProps) => {
  const { colors } = useTheme()
  const translate = useTranslate()

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.outline },
        { paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map((route, index) => {
        const tabName = route.name as keyof TabParamList
        const isSelected = index === state.index
        const color = isSelected ? 'accentText' : 'textSecondary'

        const handlePress = () => {
          // The Garage stack listens for this event, and returns to its first screen.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true })
          if (!isSelected) {
            navigation.navigate(route.name, route.params)
          }
        }

        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            testID={`tab-${tabName}`}
            aria-selected={isSelected}
            onPress={handlePress}
            style={styles.tab}
          >
            <Icon name={FEATURE_ICONS[tabName]} size={26} color={color} />
            <Text
              variant="secondaryMedium"
              color={color}
              allowFontScaling={false}
              style={styles.label}
            >
              {translate(`common.tabs.${tabName}`)}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  label: { fontSize: 12, lineHeight: 16 },
})

export default TabBar
