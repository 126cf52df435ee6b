import { registerRootComponent } from 'expo'
import * as SplashScreen from 'expo-splash-screen'

import App from '@/App'
import { nativePlatform } from '@/platform/nativePlatform'
import { monitorConnectivity } from '@/utils/connectivity'

void SplashScreen.preventAutoHideAsync()
monitorConnectivity()

const Root = () => <App platform={nativePlatform} />

registerRootComponent(Root)
