import { screen } from '@testing-library/react-native'

import { type CartItem, CHECKOUT_STATE_ID } from '@/domain/cart'
import type { ShippingAddress } from '@/domain/cartAddress'
import type { Platform } from '@/platform/types'
import type { CatalogItem } from '@/services/catalogService'
import type { TypedDraft } from '@/store/recordTypes'
import { setCatalogItems } from '@dev/fakeServer/catalogRoutes'
import { createFakeServer } from '@dev/fakeServer/fakeServer'
import { createCartItem, SHIPPING_ADDRESS } from '@test/cartFactories'
import { createCatalogItem } from '@test/catalogFactories'
import { createVehicle } from '@test/recordFactories'
import { openTab, press, type RenderedApp, renderApp } from '@test/renderApp'

interface CartOptions {
  cartItem?: Partial<CartItem>
  catalogItem?: Partial<CatalogItem>
  shippingAddress?: ShippingAddress | null
  isSignedIn?: boolean
  platform?: Partial<Platform>
}

/** Launches the app with one $500 intake in the cart and in the catalog. */
export const renderAppWithCart = (options: CartOptions = {}): Promise<RenderedApp> => {
  const { shippingAddress = SHIPPING_ADDRESS, isSignedIn = true, platform } = options
  const server = createFakeServer()
  setCatalogItems(server.state, [createCatalogItem(options.catalogItem)])
  const records: TypedDraft[] = [
    { type: 'vehicle', record: createVehicle() },
    { type: 'cartItem', record: createCartItem(options.cartItem) },
    {
      type: 'checkoutState',
      record: {
        id: CHECKOUT_STATE_ID,
        shippingAddress,
        idempotencyKey: null,
        isAwaitingOutcome: false,
      },
    },
  ]
  return renderApp({ server, records, isSignedIn, platform })
}

export const openCart = async (): Promise<void> => {
  await openTab('Catalog')
  await press(/^Cart, /)
}

export const renderCart = async (options?: CartOptions): Promise<RenderedApp> => {
  const app = await renderAppWithCart(options)
  await openCart()
  return app
}

export const renderCheckout = async (options?: CartOptions): Promise<RenderedApp> => {
  const app = await renderCart(options)
  await press('Check out')
  await screen.findByRole('button', { name: 'Pay in instalments' })
  return app
}
