import { useTrip } from '../tools/queries/trips';
import QueryScreen from './Common/QueryScreen';
import TripDetail from './Trip/TripDetail';

const Trip = ({ route }) => (
  <QueryScreen queries={[useTrip(route.params.tripId)]} missingTitle="This trip was deleted">
    {(trip) => <TripDetail trip={trip} />}
  </QueryScreen>
);

export default Trip;
