const SyncStatusButton = () => null

export default SyncStatusButton
