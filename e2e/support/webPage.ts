import type { Page } from '@playwright/test'

import type { Phone } from './Phone'

/** Opens a browser tab. A French phone's is dark and phone-sized; an English one's is a desktop. */
export const openWebPage = async (phone: Phone): Promise<Page> => {
  const page = await phone.page.context().newPage()
  await (phone.locale === 'fr'
    ? page.emulateMedia({ colorScheme: 'dark' })
    : page.setViewportSize({ width: 1280, height: 900 }))
  return page
}
