import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native'

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>
}

/** A Pressable that has the button role by default and dims while pressed. */
const Touchable = ({ style, ...pressableProps }: TouchableProps) => (
  <Pressable
    role="button"
    style={({ pressed }) => [style, pressed && styles.pressed]}
    {...pressableProps}
  />
)

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
})

export default Touchable
