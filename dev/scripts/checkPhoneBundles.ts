import { execFileSync } from 'node:child_process'
import { readFileSync, statSync } from 'node:fs'
import path from 'node:path'

import { ROOT_DIRECTORY } from '@dev/scripts/paths'

const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile')
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist')
const MAX_BUNDLE_BYTES = 8_000_000
const UNSHIPPED_SOURCE = /^\/?(dev|e2e|mobile\/test)\/|\.test\.tsx?$/

interface PlatformMetadata {
  bundle: string
  assets: { path: string }[]
}

const readOutputJson = (relativePath: string) =>
  JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'))

const exportBundles = (): void => {
  execFileSync('npx', ['expo', 'export', '--source-maps'], {
    cwd: MOBILE_DIRECTORY,
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
    stdio: ['ignore', 'ignore', 'inherit'],
  })
}

const checkBundle = (platform: string, { bundle, assets }: PlatformMetadata): void => {
  const sources: string[] = readOutputJson(`${bundle}.map`).sources
  if (!sources.includes('/mobile/src/App.tsx')) {
    throw new Error(`platform=${platform}: source map paths are not relative to the repository`)
  }
  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE.test(source))
  if (unshippedSources.length > 0) {
    throw new Error(`platform=${platform}: the bundle holds ${unshippedSources.join(', ')}`)
  }

  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)])
  const sizeBytes = [...filePaths].reduce(
    (sum, filePath) => sum + statSync(path.join(OUTPUT_DIRECTORY, filePath)).size,
    0,
  )
  console.log(
    `${platform}: ${sources.length} modules, ${(sizeBytes / 1e6).toFixed(2)} MB of bytecode and assets`,
  )
  if (sizeBytes > MAX_BUNDLE_BYTES) {
    throw new Error(
      `platform=${platform}: sizeBytes=${sizeBytes} exceeds MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`,
    )
  }
}

exportBundles()
const { fileMetadata } = readOutputJson('metadata.json')
checkBundle('ios', fileMetadata.ios)
checkBundle('android', fileMetadata.android)
