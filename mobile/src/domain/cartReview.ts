import { type CartItem, MAX_CART_QUANTITY } from '@/domain/cart'
import { compareStrings } from '@/domain/text'

/** The server's current terms for one part. A discontinued part has no offer. */
export interface PartOffer {
  partId: string
  priceCents: number
  stockQty: number
  fitsVehicle: boolean
}

export type CartProblem = 'discontinued' | 'doesNotFit' | 'outOfStock' | 'insufficientStock'

export interface CartLine {
  item: CartItem
  priceCents: number
  maxQuantity: number
  hasPriceChanged: boolean
  problem: CartProblem | null
}

export interface CartReview {
  lines: CartLine[]
  subtotalCents: number
  hasPriceChange: boolean
  hasProblem: boolean
}

const findProblem = (item: CartItem, offer: PartOffer | undefined): CartProblem | null => {
  if (!offer) return 'discontinued'
  if (!offer.fitsVehicle) return 'doesNotFit'
  if (offer.stockQty === 0) return 'outOfStock'
  return item.qty > offer.stockQty ? 'insufficientStock' : null
}

const createLine = (item: CartItem, offers: PartOffer[] | undefined): CartLine => {
  const offer = offers?.find(({ partId }) => partId === item.partId)
  const priceCents = offer?.priceCents ?? item.priceCents
  return {
    item,
    priceCents,
    maxQuantity: Math.min(MAX_CART_QUANTITY, offer?.stockQty ?? MAX_CART_QUANTITY),
    hasPriceChanged: priceCents !== item.priceCents,
    problem: offers ? findProblem(item, offer) : null,
  }
}

/** Compares the cart with `offers`. While `offers` is undefined, the stored prices are used. */
export const reviewCart = (
  items: readonly CartItem[],
  offers: PartOffer[] | undefined,
): CartReview => {
  const lines = [...items]
    .sort((first, second) => compareStrings(first.createdAt, second.createdAt))
    .map((item) => createLine(item, offers))
  return {
    lines,
    subtotalCents: lines.reduce((sum, line) => sum + line.priceCents * line.item.qty, 0),
    hasPriceChange: lines.some((line) => line.hasPriceChanged),
    hasProblem: lines.some((line) => line.problem !== null),
  }
}
