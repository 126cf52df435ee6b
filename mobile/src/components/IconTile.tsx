import { StyleSheet, View } from 'react-native'

import Icon, { type IconName } from '@/components/Icon'
import type { ColorName } from '@/theme/colors'
import { radius } from '@/theme/metrics'
import { useTheme } from '@/theme/theme'

interface IconTileProps {
  icon: IconName
  color?: ColorName
}

const IconTile = ({ icon, color }: IconTileProps) => {
  const { colors } = useTheme()
  return (
    <View style={[styles.tile, { backgroundColor: colors.surfaceVariant }]}>
      <Icon name={icon} size={22} color={color} />
    </View>
  )
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
})

export default IconTile
