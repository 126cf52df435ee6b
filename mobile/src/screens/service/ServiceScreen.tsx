import VehicleTab from '@/components/VehicleTab'
import ServiceLog from '@/screens/service/ServiceLog'

const ServiceScreen = () => (
  <VehicleTab tabName="Service">{(vehicle) => <ServiceLog vehicle={vehicle} />}</VehicleTab>
)

export default ServiceScreen
