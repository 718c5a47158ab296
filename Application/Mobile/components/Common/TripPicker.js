import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useCreateTrip, useTrips } from '../../tools/queries/trips';
import Button from './Button';
import { createFieldResolver } from './createFieldResolver';
import ErrorState from './ErrorState';
import FormField from './FormField';
import LoadingState from './LoadingState';
import ModalSheet from './ModalSheet';
import OptionRow from './OptionRow';

const TripPicker = ({ visible, value = null, allowsNone = false, onSelect, onClose }) => {
  const { data: trips, isPending, isError, refetch } = useTrips();
  const createTrip = useCreateTrip();
  const [isFormRequested, setIsFormRequested] = useState(false);
  // The form outlives the sheet, so closing the sheet by accident keeps what was typed.
  const { control, handleSubmit, reset, setFocus } = useForm({
    defaultValues: { name: '', destination: '' },
    resolver: createFieldResolver({ recordName: 'trip' }),
  });
  const hasTrips = trips?.length > 0;
  const isFormOpen = isFormRequested || trips?.length === 0;

  const handleSelect = (trip) => {
    setIsFormRequested(false);
    reset();
    onSelect(trip);
    onClose();
  };

  const handleCreate = handleSubmit((values) =>
    createTrip.mutate(values, { onSuccess: handleSelect }),
  );

  return (
    <ModalSheet
      visible={visible}
      title={isFormOpen ? 'New trip' : 'Choose a trip'}
      onClose={onClose}
    >
      {isPending && <LoadingState />}
      {isError && <ErrorState onRetry={refetch} />}
      {isFormOpen && (
        <>
          <FormField
            control={control}
            name="name"
            label="Trip name"
            autoFocus
            autoCapitalize="words"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('destination')}
          />
          <FormField
            control={control}
            name="destination"
            label="Destination (optional)"
            autoCapitalize="words"
            returnKeyType="done"
            onSubmitEditing={handleCreate}
          />
          <Button
            label="Create trip"
            variant="primary"
            busy={createTrip.isPending}
            onPress={handleCreate}
          />
          {hasTrips && (
            <Button
              label="Choose an existing trip"
              variant="plain"
              onPress={() => setIsFormRequested(false)}
            />
          )}
        </>
      )}
      {hasTrips && !isFormOpen && (
        <>
          <Button label="New trip" icon="add-outline" onPress={() => setIsFormRequested(true)} />
          <View role="radiogroup">
            {allowsNone && (
              <OptionRow
                label="No trip"
                selected={value === null}
                onPress={() => handleSelect(null)}
              />
            )}
            {trips.map((trip) => (
              <OptionRow
                key={trip.id}
                label={trip.name}
                description={trip.destination}
                selected={trip.id === value}
                onPress={() => handleSelect(trip)}
              />
            ))}
          </View>
        </>
      )}
    </ModalSheet>
  );
};

export default TripPicker;
