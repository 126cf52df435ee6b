import VehicleTab from '@/components/VehicleTab'

const CatalogScreen = () => <VehicleTab tabName="Catalog">{() => null}</VehicleTab>

export default CatalogScreen
