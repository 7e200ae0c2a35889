import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { useSaveHouseholdName } from '@/hooks/queries/use-household';
import { householdNameFormSchema } from '@/lib/forms/household-schemas';

interface HouseholdNameFormProps {
  /** Omit it to create a household. */
  currentName?: string;
  onSaved?: () => void;
}

export function HouseholdNameForm({ currentName, onSaved }: HouseholdNameFormProps): ReactElement {
  const isNew = currentName === undefined;
  const { mutate, error, isPending } = useSaveHouseholdName(isNew);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(householdNameFormSchema),
    defaultValues: { name: currentName ?? '' },
  });
  const submitForm = handleSubmit(({ name }) => mutate(name, { onSuccess: onSaved }));

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Household name"
        placeholder="Your street or family name"
        autoCapitalize="words"
        returnKeyType="done"
        submitError={error}
        onSubmitEditing={() => submitForm()}
      />
      <Button label={isNew ? 'Create' : 'Save'} isLoading={isPending} onPress={submitForm} />
    </>
  );
}
