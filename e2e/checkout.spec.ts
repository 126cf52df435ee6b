import { readFile } from 'node:fs/promises'

import { registerAccount, signIn } from './support/account'
import { signInToBackOffice } from './support/backOffice'
import {
  createCartRecord,
  findSeededPart,
  openCart,
  payInInstalments,
  payWithApplePay,
  SAVED_ADDRESS,
} from './support/checkout'
import { test as baseTest, expect, getApiUrl } from './support/fixtures'
import type { Phone } from './support/Phone'
import { GOLF_R } from './support/sampleGarage'

const PART_NAMES = ['Racing brake fluid, 1 L', 'Lithium starter battery']

/** `buyer` is a signed-in phone on the Checkout screen, with both parts in its cart. */
const test = baseTest.extend<{ buyer: Phone }>({
  buyer: async ({ launchPhone, api }, provide) => {
    const parts = await Promise.all(PART_NAMES.map((name) => findSeededPart(api, name)))
    const cart = parts.map((part) => createCartRecord(part))
    const phone = await launchPhone({
      records: [{ type: 'vehicle', record: GOLF_R }, SAVED_ADDRESS, ...cart],
    })
    await signIn(phone, await registerAccount(api))
    await openCart(phone)
    await phone.press('Check out')
    await provide(phone)
  },
})

const expectPurchasedParts = async (phone: Phone) => {
  await phone.press('View build list')
  await expect(phone.page.getByRole('radio', { name: 'Purchased 2' })).toBeVisible()
  await expect(phone.page.getByRole('radio', { name: 'All 2' })).toBeVisible()
  for (const name of PART_NAMES) {
    await expect(phone.getByText(name)).toHaveCount(1)
  }
}

test('acceptance check 8: both parts of a paid order are on the build list once, as purchased', async ({
  buyer,
}) => {
  await payWithApplePay(buyer)

  await expect(buyer.getByText('Order confirmed')).toBeVisible()
  await expectPurchasedParts(buyer)
})

test('an order whose response is lost is recovered and mailed', async ({ buyer }) => {
  let orderNumber = 0
  await buyer.page.route('**/orders', async (route) => {
    const response = await route.fetch({ url: `${getApiUrl()}/orders` })
    orderNumber = (await response.json()).number
    await route.abort()
  })

  await payWithApplePay(buyer)

  await expectPurchasedParts(buyer)
  await expect
    .poll(() => readFile(process.env.E2E_LOG_PATH ?? '', 'utf8'))
    .toContain(`order ${orderNumber} is confirmed`)
})

test('instalments are paid once the gateway approves them', async ({ buyer }) => {
  const approvalPage = await payInInstalments(buyer)
  await expect(buyer.getByText('Waiting for payment')).toBeVisible()

  await approvalPage.getByRole('button', { name: 'Approve' }).click()

  await expectPurchasedParts(buyer)
})

test('a refund in the back office reaches the order history', async ({ buyer }) => {
  await payWithApplePay(buyer)
  const orderTitle = await buyer.getByText(/^Order \d+$/).innerText()
  const backOffice = await buyer.page.context().newPage()
  await signInToBackOffice(backOffice)

  await backOffice
    .getByRole('link', { name: orderTitle.replace('Order ', ''), exact: true })
    .click()
  await backOffice.getByRole('button', { name: 'Refund order' }).click()
  await backOffice.getByRole('alertdialog').getByRole('button', { name: 'Refund order' }).click()
  await expect(backOffice.getByText('The order was refunded.')).toBeVisible()

  await buyer.goBack()
  await openCart(buyer)
  await buyer.press('Orders')
  await expect(buyer.getByText('Refunded')).toBeVisible()
})
