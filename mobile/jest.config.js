const UNTRANSPILED_PACKAGES = [
  '.*react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@exodus',
  'ensure-string',
  'nanoid',
  'standard-navigation',
]

const createProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch,
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/../dev/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
})

// A zone behind UTC exposes any calendar date that is handled as an instant.
process.env.TZ = 'America/Toronto'
process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1:8000'

module.exports = {
  // Tests that render (.tsx) run as both platforms. Logic tests (.ts) run once.
  projects: [
    createProject('ios', ['**/*.test.ts', '**/*.test.tsx']),
    createProject('android', ['**/*.test.tsx']),
  ],
  testTimeout: 120_000,
  maxWorkers: 2,
  // A worker's heap otherwise passes 1 GB, and freeing it exceeds Jest's 500 ms timeout for an exit.
  workerIdleMemoryLimit: '500MB',
}
