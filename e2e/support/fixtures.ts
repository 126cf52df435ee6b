import {
  type APIRequestContext,
  type BrowserContext,
  test as baseTest,
  expect,
} from '@playwright/test'

import { PREVIEW_API_HOST } from '@dev/scripts/testStack'

import { emulateFontScale } from './largeText'
import { type LaunchOptions, Phone } from './Phone'

interface PhoneOptions extends LaunchOptions {
  viewport?: { width: number; height: number }
  timezoneId?: string
  fontScale?: number
}

interface Fixtures {
  /** Each call is another phone. An uncaught error in the app fails the test. */
  launchPhone: (options?: PhoneOptions) => Promise<Phone>
  /** Calls the backend directly. */
  api: APIRequestContext
}

export const getApiUrl = (): string => process.env.E2E_API_URL ?? ''

export const test = baseTest.extend<Fixtures>({
  launchOptions: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
    async ({}, provide) => {
      const hostRules = [
        `MAP ${PREVIEW_API_HOST} ${new URL(getApiUrl()).host}`,
        'MAP * ~NOTFOUND',
        'EXCLUDE 127.0.0.1',
      ]
      await provide({
        executablePath: process.env.CHROMIUM_PATH,
        args: [`--host-resolver-rules=${hostRules.join(',')}`],
      })
    },
    { scope: 'worker' },
  ],

  api: async ({ playwright }, provide) => {
    const api = await playwright.request.newContext({ baseURL: getApiUrl() })
    await provide(api)
    await api.dispose()
  },

  launchPhone: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = []
    const uncaughtErrors: Error[] = []

    await provide(async (options = {}) => {
      const context = await browser.newContext({
        baseURL: process.env.E2E_PREVIEW_URL,
        viewport: options.viewport ?? { width: 390, height: 844 },
        timezoneId: options.timezoneId ?? 'America/Toronto',
        reducedMotion: 'reduce',
        permissions: ['clipboard-read', 'clipboard-write'],
      })
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()))
      contexts.push(context)
      if (options.fontScale) {
        await emulateFontScale(context, options.fontScale)
      }
      return Phone.launch(context, options)
    })

    await Promise.all(contexts.map((context) => context.close()))
    expect(uncaughtErrors).toEqual([])
  },
})

export { expect }
