import type { IconName } from '@/components/Icon'
import type { SyncPhase } from '@/sync/syncHooks'
import type { ColorName } from '@/theme/colors'

export const SYNC_PHASE_ICONS: Record<SyncPhase, { icon: IconName; color: ColorName }> = {
  needsAttention: { icon: 'cloud-alert-outline', color: 'warning' },
  signedOut: { icon: 'cloud-outline', color: 'textSecondary' },
  offline: { icon: 'cloud-off-outline', color: 'textSecondary' },
  syncing: { icon: 'cloud-sync-outline', color: 'textSecondary' },
  failed: { icon: 'cloud-alert-outline', color: 'error' },
  pending: { icon: 'cloud-upload-outline', color: 'textSecondary' },
  synced: { icon: 'cloud-check-outline', color: 'success' },
}
