import type { Locator } from '@playwright/test'

import type { Phone } from './Phone'

/** Seeded garages, with the email of their partner login. */
export const LAVAL_GARAGE = { name: 'Atelier Nord', email: 'atelier-nord@example.com' }
export const MISSISSAUGA_GARAGE = { name: 'Karussell Autowerks', email: 'karussell@example.com' }

export const openBookService = async (phone: Phone): Promise<void> => {
  await phone.openTab('Service')
  await phone.press(phone.translate('booking.title'))
}

/** The open garage's slots. Their names are such as `Mon, Nov 2 · 9:00 a.m.` */
export const getSlotButtons = (phone: Phone): Locator =>
  phone.page.getByRole('button', { name: /^\D+\d+\D* · \d+\D+\d\d(\s[ap]\.m\.)?$/ })
