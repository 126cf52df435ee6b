import { Image } from 'expo-image'
import { useState } from 'react'
import { StyleSheet } from 'react-native'

import Banner from '@/components/Banner'
import Icon from '@/components/Icon'
import ListGroup from '@/components/ListGroup'
import ListRow from '@/components/ListRow'
import Skeleton from '@/components/Skeleton'
import { showToast } from '@/components/toast'
import { usePlatform } from '@/context/PlatformContext'
import { useTranslate } from '@/context/SettingsContext'
import { useAttachment } from '@/sync/syncHooks'

const THUMBNAIL_HEIGHT = 160
const ROW_HEIGHT = 68
const DEFAULT_ASPECT_RATIO = 3 / 4

interface BillPreviewProps {
  fileName: string
  /** Shows a photo whole, at the full width. */
  isExpanded?: boolean
}

/** Shows a photo in the app, and opens a photo or a PDF in the system viewer. */
const BillPreview = ({ fileName, isExpanded = false }: BillPreviewProps) => {
  const translate = useTranslate()
  const { files, crashReporter } = usePlatform()
  const { uri, isUnavailable, retry } = useAttachment(fileName)
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO)
  const isPdf = fileName.endsWith('.pdf')

  if (isUnavailable) {
    return (
      <Banner
        tone="warning"
        icon="cloud-download-outline"
        message={translate('service.bill.unavailable')}
        action={{ label: translate('common.retry'), onPress: retry }}
      />
    )
  }
  if (!uri) {
    return <Skeleton heights={[isPdf ? ROW_HEIGHT : THUMBNAIL_HEIGHT + ROW_HEIGHT]} />
  }

  const openFile = () =>
    files.openExternally(fileName).catch((error: unknown) => {
      crashReporter.reportError(error, { operation: 'openBill' })
      showToast({ message: translate('service.bill.openFailed'), tone: 'error' })
    })

  return (
    <ListGroup>
      <ListRow
        icon={isPdf ? 'file-pdf-box' : 'image-outline'}
        title={translate(isPdf ? 'service.bill.pdf' : 'service.bill.photo')}
        subtitle={translate('service.bill.open')}
        trailing={<Icon name="open-in-new" size={20} color="textSecondary" />}
        onPress={openFile}
      />
      {!isPdf && (
        <Image
          source={{ uri }}
          accessible
          accessibilityLabel={translate('service.bill.photo')}
          contentPosition="top"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={isExpanded ? { aspectRatio } : styles.thumbnail}
        />
      )}
    </ListGroup>
  )
}

const styles = StyleSheet.create({
  thumbnail: { height: THUMBNAIL_HEIGHT },
})

export default BillPreview
