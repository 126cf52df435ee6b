import { createRequiredContext } from '@/context/createRequiredContext'

export interface ConfirmationRequest {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

/** Opens a dialog and resolves with true when the user confirms. */
export type RequestConfirmation = (request: ConfirmationRequest) => Promise<boolean>

export const [ConfirmationContext, useConfirmation] =
  createRequiredContext<RequestConfirmation>('ConfirmationContext')
