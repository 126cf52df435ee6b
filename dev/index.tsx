import { registerRootComponent } from 'expo'

import App from '@/App'
import { monitorConnectivity } from '@/utils/connectivity'
import { browserPlatform } from '@dev/standIns/browserPlatform'

monitorConnectivity()

const Preview = () => <App platform={browserPlatform} />

registerRootComponent(Preview)
