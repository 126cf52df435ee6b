import { SHIPPING_ADDRESS } from '@test/cartFactories'

import { registerAccount, signIn } from '../support/account'
import { signInToBackOffice } from '../support/backOffice'
import {
  createCartRecord,
  findSeededPart,
  openCart,
  payInInstalments,
  payWithApplePay,
  SAVED_ADDRESS,
} from '../support/checkout'
import { CARRERA_S, GOLF_R } from '../support/sampleGarage'
import { captureScreens } from '../support/screenshots'
import { scrollDown } from '../support/scroll'
import { openWebPage } from '../support/webPage'

const ORDER_LIST_REQUEST = /\/orders(\?|$)/

captureScreens('checkout', async ({ launchPhone, capture, api }) => {
  const fluid = await findSeededPart(api, 'Racing brake fluid, 1 L')
  const battery = await findSeededPart(api, 'Lithium starter battery')
  const soldOutPart = await findSeededPart(api, 'Polyurethane bushing kit')
  const phone = await launchPhone({
    records: [
      { type: 'vehicle', record: GOLF_R },
      { type: 'vehicle', record: CARRERA_S },
      createCartRecord({ ...battery, priceCents: battery.priceCents - 5000 }),
      createCartRecord(soldOutPart),
      createCartRecord(fluid, 2),
      createCartRecord(fluid, 1, CARRERA_S.id),
    ],
  })
  const { translate } = phone
  const captureAfter = async (text: string, name: string) => {
    await phone.getByText(text).first().waitFor()
    await capture(phone, name)
  }
  await signIn(phone, await registerAccount(api))

  await openCart(phone)
  await captureAfter(translate('checkout.blockers.cartProblem'), 'cart-changed')
  const name = phone.locale === 'fr' ? soldOutPart.nameFr : soldOutPart.nameEn
  await phone.press(translate('checkout.cart.remove', { name }))
  await phone.press(translate('checkout.cart.acceptPrices'))
  await phone.getButton(translate('common.undo')).waitFor({ state: 'hidden' })
  await phone.press(translate('checkout.history.title'))
  await captureAfter(translate('checkout.history.emptyTitle'), 'orders-empty')
  await phone.goBack()
  await captureAfter(translate('checkout.cart.checkOut'), 'cart')
  await phone.setOffline(true)
  await captureAfter(translate('checkout.blockers.offline'), 'cart-offline')
  await phone.setOffline(false)

  await phone.press(translate('checkout.cart.checkOut'))
  await phone.press(translate('checkout.address.submit'))
  await capture(phone, 'checkout-address-errors')
  for (const field of ['name', 'line1', 'city', 'postalCode'] as const) {
    await phone.fill(translate(`checkout.address.${field}`), SHIPPING_ADDRESS[field])
  }
  await capture(phone, 'checkout-address')
  await phone.press(translate('checkout.address.submit'))
  await captureAfter(translate('checkout.payment.applePay'), 'checkout')
  await payWithApplePay(phone, 'Use a declined card')
  await captureAfter(translate('checkout.failures.declined'), 'checkout-declined')

  const approvalPage = await payInInstalments(phone)
  await captureAfter(translate('checkout.order.headlines.pending'), 'order-pending')
  await capture(approvalPage, 'order-approval-page')
  await phone.press(translate('checkout.order.cancel'))
  await capture(phone, 'order-cancel-confirmation')
  await phone.press(translate('checkout.order.keep'))
  await phone.goBack()
  await openCart(phone)
  await captureAfter(translate('checkout.payment.viewOrder'), 'cart-pending')
  await phone.press(translate('checkout.payment.viewOrder'))
  await approvalPage.getByRole('button').first().click()
  await captureAfter(translate('checkout.order.headlines.paid'), 'order-paid')
  await scrollDown(phone)
  await capture(phone, 'order-paid-end')
  const orderTitle = await phone.getByText(/^(Order|Commande) \d+$/).innerText()
  await phone.goBack()
  await captureAfter(translate('checkout.cart.emptyTitle'), 'cart-empty')
  await phone.press(translate('checkout.history.title'))
  await captureAfter(translate('checkout.order.statuses.failed'), 'orders')
  await phone.getByText(translate('checkout.order.statuses.failed')).click()
  await captureAfter(translate('checkout.order.headlines.failed'), 'order-failed')

  const backOffice = await openWebPage(phone)
  await signInToBackOffice(backOffice, { locale: phone.locale })
  await capture(backOffice, 'back-office-orders')
  await backOffice.getByRole('link', { name: orderTitle.replace(/\D/g, ''), exact: true }).click()
  await capture(backOffice, 'back-office-order')
  await backOffice.locator('[popovertarget=refund]').first().click()
  await backOffice.locator('#refund button:not([type=button])').click()
  await backOffice.locator('#refund').waitFor({ state: 'detached' })

  await phone.page.bringToFront()
  await phone.goBack()
  await phone.getByText(orderTitle).click()
  await captureAfter(translate('checkout.order.headlines.refunded'), 'order-refunded')
})

captureScreens('cart states', async ({ launchPhone, capture, api }) => {
  const fluid = await findSeededPart(api, 'Racing brake fluid, 1 L')
  const phone = await launchPhone({
    records: [{ type: 'vehicle', record: GOLF_R }, createCartRecord(fluid)],
  })
  const { translate } = phone
  await openCart(phone)
  await capture(phone, 'cart-signed-out')
  await phone.press(translate('checkout.history.title'))
  await capture(phone, 'orders-signed-out')

  await phone.restart()
  await signIn(phone, await registerAccount(api))
  await phone.page.route('**/orders/quote', (route) => route.abort())
  await openCart(phone)
  await phone.getByText(translate('checkout.cart.refreshFailed')).waitFor()
  await capture(phone, 'cart-error')
})

captureScreens('order request states', async ({ launchPhone, capture, api }) => {
  const fluid = await findSeededPart(api, 'Racing brake fluid, 1 L')
  const phone = await launchPhone({
    records: [{ type: 'vehicle', record: GOLF_R }, createCartRecord(fluid), SAVED_ADDRESS],
  })
  const { page, translate } = phone
  await signIn(phone, await registerAccount(api))
  await openCart(phone)
  await phone.getButton(translate('checkout.cart.checkOut')).waitFor()
  await page.route('**/orders/quote', () => undefined)
  await phone.press(translate('checkout.cart.checkOut'))
  await page.getByRole('progressbar').last().scrollIntoViewIfNeeded()
  await capture(phone, 'checkout-loading')
  await page.unrouteAll()
  await phone.restart()
  await openCart(phone)
  await phone.press(translate('checkout.cart.checkOut'))
  await page.route('**/orders', (route) => route.abort())
  await page.route('**/orders/by-key/*', () => undefined)
  await payWithApplePay(phone)
  await phone.getByText(translate('checkout.payment.checking')).scrollIntoViewIfNeeded()
  await capture(phone, 'checkout-checking')
  await page.route('**/orders/by-key/*', (route) => route.abort())
  await phone.getByText(translate('checkout.payment.unconfirmed')).scrollIntoViewIfNeeded()
  await capture(phone, 'checkout-unconfirmed')
  await page.unrouteAll()
  await phone.getByText(translate('checkout.payment.notices.notReceived')).scrollIntoViewIfNeeded()
  await capture(phone, 'checkout-not-received')
  await payWithApplePay(phone)
  await phone.getByText(translate('checkout.order.headlines.paid')).waitFor()
  await phone.setOffline(true)
  await capture(phone, 'order-stale')
  await phone.setOffline(false)

  // A restart empties the query cache. The list then loads, and the order's own request does not.
  await phone.restart()
  await phone.press(translate('settings.title'))
  await phone.press(new RegExp(translate('account.section.orders')))
  await phone.getByText(translate('checkout.order.statuses.paid')).waitFor()
  await phone.setOffline(true)
  await capture(phone, 'orders-stale-offline')
  await page.route(ORDER_LIST_REQUEST, (route) => route.abort())
  await phone.setOffline(false)
  await phone.getButton(translate('common.retry')).waitFor()
  await capture(phone, 'orders-stale')
  await page.route('**/orders/*', () => undefined)
  await phone.getByText(translate('checkout.order.statuses.paid')).click()
  await capture(phone, 'order-loading')
  await phone.goBack()
  await page.route('**/orders/*', (route) => route.abort())
  await phone.getByText(translate('checkout.order.statuses.paid')).click()
  await phone.getButton(translate('common.retry')).waitFor()
  await capture(phone, 'order-error')
})

captureScreens('price change at checkout', async ({ launchPhone, capture, api }) => {
  const fluid = await findSeededPart(api, 'Racing brake fluid, 1 L')
  const phone = await launchPhone({
    records: [{ type: 'vehicle', record: GOLF_R }, createCartRecord(fluid), SAVED_ADDRESS],
  })
  const { page, translate } = phone
  await signIn(phone, await registerAccount(api))
  const quoteResponse = page.waitForResponse('**/orders/quote')
  await openCart(phone)
  const quoteText = await (await quoteResponse).text()
  await phone.press(translate('checkout.cart.checkOut'))
  await phone.getButton(translate('checkout.payment.applePay')).waitFor()
  const json = JSON.parse(quoteText, (key, value) => (key === 'priceCents' ? value + 500 : value))
  await page.route('**/orders/quote', (route) => route.fulfill({ json }))
  await phone.setOffline(true)
  await phone.getByText(translate('checkout.cart.offline')).last().scrollIntoViewIfNeeded()
  await capture(phone, 'checkout-offline')
  await phone.setOffline(false)
  await phone.getButton(translate('checkout.reviewCart')).scrollIntoViewIfNeeded()
  await capture(phone, 'checkout-cart-changed')
})
