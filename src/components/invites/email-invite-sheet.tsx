import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { FormTextField } from '@/components/ui/form-text-field';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { useInviteDraft } from './use-invite-draft';
import { emailFormSchema } from '@/lib/forms/account-schemas';
import { showToast } from '@/lib/toast';

import { InviteVisibilityFields } from './invite-visibility-fields';

export function EmailInviteSheet({
  isOpen,
  onClose,
}: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const draft = useInviteDraft();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
  });

  const submitForm = handleSubmit(({ email }) =>
    draft.createInvite(() => {
      onClose();
      reset();
      showToast(`Invite sent to ${email}`);
    }, email),
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => {
        draft.clearError();
        onClose();
      }}
      title="Invite by email"
      description="Enter their address and choose what they will see."
    >
      {/* Below the categories, the keyboard would cover the field on a small phone. */}
      <FormTextField
        control={control}
        name="email"
        label="Your friend’s email"
        placeholder="name@example.com"
        icon="email"
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <InviteVisibilityFields draft={draft} />
      <ErrorText message={draft.errorMessage} />
      <Button label="Send invite" isLoading={draft.isPending} onPress={submitForm} />
    </Sheet>
  );
}
