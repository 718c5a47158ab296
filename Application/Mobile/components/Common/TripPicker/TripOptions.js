import { useState } from 'react';
import { View } from 'react-native';
import { useTrips } from '../../../tools/queries/trips';
import Button from '../Button';
import ErrorState from '../ErrorState';
import LoadingState from '../LoadingState';
import OptionRow from '../OptionRow';
import NewTripForm from './NewTripForm';

const TripOptions = ({ form, value, allowsNone, onSelect }) => {
  const { data: trips, isPending, isError, refetch } = useTrips();
  const [isCreating, setIsCreating] = useState(false);

  if (isPending) return <LoadingState />;
  if (isError) return <ErrorState onRetry={refetch} />;
  if (isCreating || trips.length === 0) {
    return (
      <>
        <NewTripForm form={form} onCreate={onSelect} />
        {isCreating && (
          <Button
            label="Choose an existing trip"
            variant="plain"
            onPress={() => setIsCreating(false)}
          />
        )}
      </>
    );
  }
  return (
    <>
      <Button label="New trip" icon="add-outline" onPress={() => setIsCreating(true)} />
      <View role="radiogroup">
        {allowsNone && (
          <OptionRow label="No trip" selected={value === null} onPress={() => onSelect(null)} />
        )}
        {trips.map((trip) => (
          <OptionRow
            key={trip.id}
            label={trip.name}
            description={trip.destination}
            selected={trip.id === value}
            onPress={() => onSelect(trip)}
          />
        ))}
      </View>
    </>
  );
};

export default TripOptions;
