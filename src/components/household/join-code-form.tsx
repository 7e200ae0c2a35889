import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { useJoinHousehold } from '@/hooks/queries/use-household';
import { joinCodeFormSchema } from '@/lib/forms/household-schemas';

export function JoinCodeForm(): ReactElement {
  const { mutate, error, isPending } = useJoinHousehold();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(joinCodeFormSchema),
    defaultValues: { joinCode: '' },
  });
  const submitForm = handleSubmit(({ joinCode }) => mutate(joinCode));

  return (
    <>
      <FormTextField
        control={control}
        name="joinCode"
        label="Join code"
        hint="Any member can find it on their Household screen."
        isCode
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        submitError={error}
        onSubmitEditing={() => submitForm()}
      />
      <Button label="Join" isLoading={isPending} onPress={submitForm} />
    </>
  );
}
