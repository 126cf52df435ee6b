import type { APIRequestContext, Page } from '@playwright/test'

import { CHECKOUT_STATE_ID, incrementCartItem } from '@/domain/cart'
import type { CatalogItem, CatalogPage } from '@/services/catalogService'
import type { TypedDraft } from '@/store/recordTypes'
import { SHIPPING_ADDRESS } from '@test/cartFactories'

import type { Phone } from './Phone'
import { GOLF_R } from './sampleGarage'

export const SAVED_ADDRESS: TypedDraft = {
  type: 'checkoutState',
  record: {
    id: CHECKOUT_STATE_ID,
    shippingAddress: SHIPPING_ADDRESS,
    idempotencyKey: null,
    isAwaitingOutcome: false,
  },
}

/** Returns the seeded part for the Golf R that has this English name. */
export const findSeededPart = async (
  api: APIRequestContext,
  name: string,
): Promise<CatalogItem> => {
  const response = await api.get('/catalog', {
    params: { fitmentKey: GOLF_R.fitmentKey ?? '', q: name },
  })
  const { items }: CatalogPage = await response.json()
  const part = items.find(({ nameEn }) => nameEn === name)
  if (!part) {
    throw new Error(`the seeded catalog has no part with name=${name} for the Golf R`)
  }
  return part
}

export const createCartRecord = (
  part: CatalogItem,
  qty = 1,
  vehicleId = GOLF_R.id,
): TypedDraft => ({
  type: 'cartItem',
  record: { ...incrementCartItem([], vehicleId, part), qty },
})

export const openCart = async (phone: Phone): Promise<void> => {
  await phone.openTab('Catalog')
  await phone.press(new RegExp(`^${phone.translate('checkout.cart.title')}, `))
}

/** `choice` is a button of the stand-in sheet. */
export const payWithApplePay = async (
  phone: Phone,
  choice = 'Authorize payment',
): Promise<void> => {
  await phone.press(phone.translate('checkout.payment.applePay'))
  await phone.press(choice)
}

/** Returns the stand-in gateway's approval page. */
export const payInInstalments = async (phone: Phone): Promise<Page> => {
  const approvalPage = phone.page.context().waitForEvent('page')
  await phone.press(phone.translate('checkout.payment.instalments'))
  return approvalPage
}
