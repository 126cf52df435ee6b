import type { BrowserContext, Locator, Page } from '@playwright/test'

import { createDefaultSettings, type Settings, SETTINGS_STORAGE_KEY } from '@/domain/settings'
import { createTranslate, type Translate } from '@/lang/i18n'
import type { TabParamList } from '@/navigation/types'
import type { TypedDraft } from '@/store/recordTypes'
import { MemoryStorage } from '@test/memoryStorage'
import { openRecordStore } from '@test/openRecordStore'

export interface LaunchOptions {
  /** Onboarding is complete unless this says otherwise. */
  settings?: Partial<Settings>
  records?: TypedDraft[]
}

const SAFE_AREA_INSETS = { top: 47, bottom: 34 }

/** The preview in a browser context of its own, with the actions that an owner can take. */
export class Phone {
  readonly locale: Settings['locale']
  readonly translate: Translate

  private constructor(
    readonly page: Page,
    settings: Settings,
  ) {
    this.locale = settings.locale
    this.translate = createTranslate(settings.locale)
  }

  static async launch(context: BrowserContext, options: LaunchOptions): Promise<Phone> {
    const settings: Settings = {
      ...createDefaultSettings('en', 'CA'),
      hasCompletedOnboarding: true,
      ...options.settings,
    }
    const storage = new MemoryStorage(new Map([[SETTINGS_STORAGE_KEY, JSON.stringify(settings)]]))
    await (await openRecordStore(storage)).saveRecords(options.records ?? [])

    const page = await context.newPage()
    const session = await context.newCDPSession(page)
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS })
    await page.addInitScript(
      (pairs) => {
        if (localStorage.length === 0) {
          pairs.forEach(([key, value]) => localStorage.setItem(key, value))
        }
      },
      [...storage.values],
    )
    await page.goto('/')
    return new Phone(page, settings)
  }

  /** Ignores the screens that are covered. */
  getByText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true })
  }

  /** A string matches the whole accessible name. Of equal names, an open sheet's is the last. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).last()
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true })
  }

  press(name: string | RegExp): Promise<void> {
    return this.getButton(name).click()
  }

  /** Selects a chip, a segment or a row of an option sheet. */
  select(name: string | RegExp): Promise<void> {
    return this.page.getByRole('radio', { name, exact: true }).last().click()
  }

  fill(label: string, text: string): Promise<void> {
    return this.getField(label).fill(text)
  }

  /** Opens the picker field with that label. */
  openPicker(label: string): Promise<void> {
    return this.page
      .getByRole('button', { name: `${label}, ` })
      .last()
      .click()
  }

  async pickOption(label: string, option: string | RegExp): Promise<void> {
    await this.openPicker(label)
    await this.select(option)
  }

  async pickDate(label: string, date: string): Promise<void> {
    await this.openPicker(label)
    await this.page.getByTestId('date-input').fill(date)
    await this.press(this.translate('common.done'))
  }

  /** Presses the button and answers the file dialog that it opens. */
  async pickFile(
    buttonName: string | RegExp,
    file: { name: string; mimeType: string; buffer: Buffer },
  ) {
    const fileChooser = this.page.waitForEvent('filechooser')
    await this.press(buttonName)
    await (await fileChooser).setFiles(file)
  }

  openTab(tabName: keyof TabParamList): Promise<void> {
    return this.page.getByTestId(`tab-${tabName}`).click()
  }

  goBack(): Promise<void> {
    return this.press(this.translate('common.back'))
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline)
  }

  /** Ends the app and launches it again on the same storage. */
  async restart(): Promise<void> {
    await this.page.reload()
  }
}
