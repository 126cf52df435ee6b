import { findChromium } from '@dev/scripts/prerequisites'
import { startTestStack } from '@dev/scripts/testStack'

/** Workers inherit these variables. Playwright calls the returned function after the last test. */
const setUpStack = async (): Promise<() => Promise<void>> => {
  process.env.CHROMIUM_PATH = findChromium()
  const stack = await startTestStack()
  process.env.E2E_API_URL = stack.apiUrl
  process.env.E2E_PREVIEW_URL = stack.previewUrl
  process.env.E2E_LOG_PATH = stack.logPath
  return stack.stop
}

export default setUpStack
