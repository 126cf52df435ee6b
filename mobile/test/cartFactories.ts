import { type CartItem, getCartItemId } from '@/domain/cart'
import type { ShippingAddress } from '@/domain/cartAddress'
import { VEHICLE_ID } from '@test/recordFactories'

export const SHIPPING_ADDRESS: ShippingAddress = {
  name: 'Camille Roy',
  line1: '120 rue Principale',
  line2: '',
  city: 'Laval',
  province: 'QC',
  postalCode: 'H7X 1Y4',
}

export const createCartItem = (overrides: Partial<CartItem> = {}): CartItem => ({
  id: getCartItemId(VEHICLE_ID, overrides.partId ?? 'intake'),
  updatedAt: '2026-01-01T00:00:00.000Z',
  createdAt: '2026-01-01T00:00:00.000Z',
  vehicleId: VEHICLE_ID,
  partId: 'intake',
  qty: 1,
  names: { en: 'Carbon intake', fr: 'Admission en carbone' },
  system: 'Engine',
  imageUrl: null,
  priceCents: 50_000,
  ...overrides,
})
