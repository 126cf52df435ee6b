import path from 'node:path'

import type { APIRequestContext, Page } from '@playwright/test'

import type { Settings } from '@/domain/settings'
import { ROOT_DIRECTORY } from '@dev/scripts/paths'

import { findControlViolations } from './controlAudit'
import { test } from './fixtures'
import type { LaunchOptions, Phone } from './Phone'
import { findTextViolations } from './textAudit'

interface Variant {
  settings: Partial<Settings>
  viewport: { width: number; height: number }
  fontScale?: number
}

const VARIANTS: Record<string, Variant> = {
  'en-light': {
    settings: { locale: 'en', appearance: 'light', unitSystem: 'imperial' },
    viewport: { width: 390, height: 844 },
  },
  'fr-dark': {
    settings: { locale: 'fr', appearance: 'dark', unitSystem: 'metric' },
    viewport: { width: 390, height: 844 },
  },
  'fr-light-320': {
    settings: { locale: 'fr', appearance: 'light', unitSystem: 'metric' },
    viewport: { width: 320, height: 693 },
  },
  'fr-light-large-text': {
    settings: { locale: 'fr', appearance: 'light', unitSystem: 'imperial' },
    viewport: { width: 390, height: 844 },
    fontScale: 2,
  },
  'en-dark-430': {
    settings: { locale: 'en', appearance: 'dark', unitSystem: 'metric' },
    viewport: { width: 430, height: 932 },
  },
}

const SETTLE_MS = 400

interface CaptureTools {
  launchPhone: (options?: LaunchOptions) => Promise<Phone>
  /** Writes screenshots/<variant>/<name>.png, and prints the control and text violations. */
  capture: (target: Phone | Page, name: string) => Promise<void>
  api: APIRequestContext
}

/** Runs `visitScreens` once for each language, appearance, width and text size. */
export const captureScreens = (
  title: string,
  visitScreens: (tools: CaptureTools) => Promise<void>,
): void => {
  for (const [variantName, { settings, ...device }] of Object.entries(VARIANTS)) {
    test(`${title} @${variantName}`, ({ launchPhone, api }) =>
      visitScreens({
        api,
        launchPhone: (options) =>
          launchPhone({ ...options, ...device, settings: { ...settings, ...options?.settings } }),
        capture: async (target, name) => {
          const page = 'page' in target ? target.page : target
          await page.waitForTimeout(SETTLE_MS)
          await page.screenshot({
            path: path.join(ROOT_DIRECTORY, 'screenshots', variantName, `${name}.png`),
          })
          if ('page' in target) {
            const violations = [
              ...(await findControlViolations(page)),
              ...(await findTextViolations(page)),
            ]
            new Set(violations).forEach((text) => console.warn(`${variantName}/${name}: ${text}`))
          }
        },
      }))
  }
}
