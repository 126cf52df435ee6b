const { withGradleProperties } = require('expo/config-plugins')

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB'

/** Raises Android's limit of 6 MB for all of AsyncStorage. */
module.exports = (appConfig, { sizeMb }) =>
  withGradleProperties(appConfig, (config) => {
    config.modResults = [
      ...config.modResults.filter((item) => item.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(sizeMb) },
    ]
    return config
  })
