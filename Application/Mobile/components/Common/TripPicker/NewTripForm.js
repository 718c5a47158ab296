import { useCreateTrip } from '../../../tools/queries/trips';
import { awaitSuccess } from '../awaitSuccess';
import Button from '../Button';
import FormField from '../FormField';

const NewTripForm = ({ form: { control, handleSubmit, setFocus }, onCreate }) => {
  const createTrip = useCreateTrip();

  // Creating the first trip unmounts this form, which would drop the callbacks of `mutate`.
  const handleCreate = handleSubmit((values) =>
    awaitSuccess(createTrip.mutateAsync(values).then(onCreate)),
  );

  return (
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
    </>
  );
};

export default NewTripForm;
