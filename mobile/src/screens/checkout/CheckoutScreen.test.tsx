import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import type { OrderRequest } from '@/services/orderService'
import { setCatalogItems } from '@dev/fakeServer/catalogRoutes'
import { createTimeoutError, type FakeServer } from '@dev/fakeServer/fakeServer'
import { FAKE_APPROVAL_URL, getOrders } from '@dev/fakeServer/orderRoutes'
import { createErrorResponse } from '@dev/fakeServer/routeTypes'
import { createCatalogItem } from '@test/catalogFactories'
import { openCart, renderCheckout } from '@test/checkoutScenario'
import { createApplePayMock } from '@test/createApplePayMock'
import { press, readStoredRecords } from '@test/renderApp'

const APPLE_PAY = 'Pay with Apple Pay'

const getSentKeys = (server: FakeServer) =>
  server.getRequests('POST', '/orders').map(({ body }) => (body as OrderRequest).idempotencyKey)

const dropOrderResponses = (server: FakeServer) =>
  server.overrideRoute('POST', '/orders', async (_request, handleByDefault) => {
    await handleByDefault()
    throw createTimeoutError()
  })

test('a paid order shows its confirmation and empties the cart', async () => {
  await renderCheckout()

  await press(APPLE_PAY)

  expect(await screen.findByText('Order confirmed')).toBeOnTheScreen()
  expect(await readStoredRecords('cartItem')).toEqual([])
})

test('the sheet shows the quoted total and then the result', async () => {
  const applePay = createApplePayMock()
  await renderCheckout({ platform: { applePay } })

  await press(APPLE_PAY)
  await screen.findByText('Order confirmed')

  expect(applePay.requestPayment.mock.calls[0]?.[0].total.amountCents).toBe(56_500)
  expect(applePay.completePayment.mock.calls).toEqual([[true]])
})

test('a double tap sends one order', async () => {
  const { server } = await renderCheckout()
  const button = screen.getByRole('button', { name: APPLE_PAY })

  await act(async () => {
    fireEvent.press(button)
    fireEvent.press(button)
  })
  await screen.findByText('Order confirmed')

  expect(getSentKeys(server)).toHaveLength(1)
})

test('the idempotency key is stored before the request, and the token is not', async () => {
  const { server } = await renderCheckout({ platform: { applePay: createApplePayMock('secret') } })
  let storedText = ''
  server.overrideRoute('POST', '/orders', async (_request, handleByDefault) => {
    storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
    return handleByDefault()
  })

  await press(APPLE_PAY)
  await screen.findByText('Order confirmed')

  expect(storedText).toContain(getSentKeys(server)[0])
  expect(storedText).not.toContain('secret')
})

test('no order is sent when the idempotency key cannot be stored', async () => {
  const applePay = createApplePayMock()
  const { server } = await renderCheckout({ platform: { applePay } })
  applePay.requestPayment.mockImplementation(async () => {
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk is full'))
    return { ...applePay, token: 'approved-token' }
  })

  await press(APPLE_PAY)

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen()
  expect(getSentKeys(server)).toEqual([])
  expect(applePay.completePayment.mock.calls).toEqual([[false]])
})

test('a cancelled sheet sends no order', async () => {
  const applePay = createApplePayMock()
  applePay.requestPayment.mockResolvedValue(null)
  const { server } = await renderCheckout({ platform: { applePay } })

  await press(APPLE_PAY)

  expect(await screen.findByText('Payment cancelled. Your cart is unchanged.')).toBeOnTheScreen()
  expect(getSentKeys(server)).toEqual([])
})

test('a declined payment keeps the cart for a new attempt', async () => {
  const applePay = createApplePayMock()
  applePay.requestPayment.mockResolvedValueOnce({ ...applePay, token: 'decline' })
  await renderCheckout({ platform: { applePay } })
  await press(APPLE_PAY)
  await screen.findByText(/^The payment was declined/)
  await screen.findByRole('button', { name: APPLE_PAY, disabled: false })

  await press(APPLE_PAY)

  expect(await screen.findByText('Order 1002')).toBeOnTheScreen()
})

test('a price that changes during checkout leads back to the cart', async () => {
  const { server } = await renderCheckout()
  setCatalogItems(server.state, [createCatalogItem({ priceCents: 60_000 })])

  await press(APPLE_PAY)
  await press('Review your cart')

  expect(await screen.findByText('Was $500.00, now $600.00')).toBeOnTheScreen()
})

test('no order is sent when the garage cannot be synced', async () => {
  const { server } = await renderCheckout()
  server.overrideRoute('GET', '/sync', () => createErrorResponse(500, 'server_error'))

  await press(APPLE_PAY)

  expect(await screen.findByText(/^Your garage couldn’t be synced/)).toBeOnTheScreen()
  expect(getSentKeys(server)).toEqual([])
})

test('after a timeout the paid order is found by its key', async () => {
  const { server } = await renderCheckout()
  dropOrderResponses(server)

  await press(APPLE_PAY)

  expect(await screen.findByText('Order confirmed')).toBeOnTheScreen()
  expect(getSentKeys(server)).toHaveLength(1)
})

test('an unknown outcome blocks payment, also after a restart', async () => {
  const { server, restart } = await renderCheckout()
  dropOrderResponses(server)
  server.overrideRoute('GET', '/orders/by-key/:key', () => createErrorResponse(500, 'server_error'))
  await press(APPLE_PAY)
  await screen.findByText(/^We can’t confirm your last payment yet/)

  await restart()
  await openCart()

  expect(
    await screen.findByRole('button', { name: 'Waiting for your last payment' }),
  ).toBeDisabled()
})

test('an order that never arrived is sent again with the same key', async () => {
  const { server } = await renderCheckout()
  server.overrideRoute('POST', '/orders', (_request, handleByDefault) => {
    if (getSentKeys(server).length === 1) {
      throw createTimeoutError()
    }
    return handleByDefault()
  })
  await press(APPLE_PAY)
  await screen.findByText(/^Your order didn’t reach us/)

  await press(APPLE_PAY)
  await screen.findByText('Order confirmed')

  const [firstKey] = getSentKeys(server)
  expect(getSentKeys(server)).toEqual([firstKey, firstKey])
})

test('without Apple Pay, instalments open the approval page', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
  await renderCheckout({ platform: { applePay: null } })
  expect(screen.queryByRole('button', { name: APPLE_PAY })).toBeNull()

  await press('Pay in instalments')

  expect(await screen.findByText('Waiting for payment')).toBeOnTheScreen()
  expect(openUrl).toHaveBeenCalledWith(FAKE_APPROVAL_URL)
})

describe('with pending instalments', () => {
  const placePendingOrder = async () => {
    jest.spyOn(Linking, 'openURL').mockResolvedValue(true)
    const app = await renderCheckout()
    await press('Pay in instalments')
    await screen.findByText('Waiting for payment')
    return app
  }

  test('an approval while the app was closed empties the cart', async () => {
    const { server, restart } = await placePendingOrder()
    screen.unmount()
    getOrders(server.state).forEach((order) => (order.status = 'paid'))

    await restart()
    await openCart()

    expect(await screen.findByText('Order 1001 is confirmed.')).toBeOnTheScreen()
    expect(screen.getByText('Your cart is empty')).toBeOnTheScreen()
  })

  test('cancelling the order allows another checkout', async () => {
    await placePendingOrder()

    await press('Cancel order')
    await press('Cancel order')
    await press('Back to cart')

    expect(await screen.findByRole('button', { name: 'Check out' })).toBeEnabled()
  })
})
