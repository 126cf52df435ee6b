import { registerRootComponent } from 'expo'

import App from '@/App'
import { browserPlatform } from '@dev/standIns/browserPlatform'

// React Query follows the browser's online and focus events by itself.
const Preview = () => <App platform={browserPlatform} />

registerRootComponent(Preview)
