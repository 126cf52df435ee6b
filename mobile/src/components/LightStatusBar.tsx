import { useIsFocused } from '@react-navigation/native'
import { StatusBar } from 'expo-status-bar'

/** For a screen that is dark under the status bar in both appearances. */
const LightStatusBar = () => (useIsFocused() ? <StatusBar style="light" /> : null)

export default LightStatusBar
