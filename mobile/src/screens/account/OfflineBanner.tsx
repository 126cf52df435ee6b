const OfflineBanner = () => null

export default OfflineBanner
