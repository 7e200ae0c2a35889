import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { FormTextField } from '@/components/ui/form-text-field';
import { PillRadioGroup, type PillOption } from '@/components/ui/pill-tabs';
import { Sheet } from '@/components/ui/sheet';
import { useReportUser } from '@/hooks/queries/use-moderation';
import { getErrorMessage } from '@/lib/api/error-messages';
import type { Person, ReportReason } from '@/lib/api/generated';
import { reportFormSchema } from '@/lib/forms/report-schema';
import { showToast } from '@/lib/toast';

const REASON_OPTIONS: PillOption<ReportReason>[] = [
  { value: 'spam', label: 'Spam' },
  { value: 'harassment', label: 'Harassment' },
  { value: 'inappropriate_content', label: 'Offensive content' },
  { value: 'impersonation', label: 'Impersonation' },
  { value: 'other', label: 'Something else' },
];

const ERROR_MESSAGES = {
  rate_limited: 'You have reached today’s limit for reports. Try again tomorrow.',
};

interface ReportSheetProps {
  person: Person;
  isOpen: boolean;
  onClose: () => void;
}

export function ReportSheet({ person, isOpen, onClose }: ReportSheetProps): ReactElement {
  const { mutate, isPending, error, reset: clearError } = useReportUser(person.id);
  const [reason, setReason] = useState<ReportReason | ''>('');
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { details: '' },
  });

  function closeSheet(): void {
    if (error) clearError();
    onClose();
  }

  function handleSent(): void {
    onClose();
    reset();
    setReason('');
    showToast('Report sent. Thank you.');
  }

  const submitForm = handleSubmit(({ details }) => {
    if (reason) mutate({ reason, details }, { onSuccess: handleSent });
  });

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={`Report ${person.displayName}`}
      description="Choose a reason. They won’t be told."
    >
      <PillRadioGroup
        accessibilityLabel="Reason"
        options={REASON_OPTIONS}
        value={reason}
        onChange={setReason}
      />
      <FormTextField control={control} name="details" label="What happened? (optional)" multiline />
      <ErrorText message={error && getErrorMessage(error, ERROR_MESSAGES)} />
      <Button label="Send report" isDisabled={!reason} isLoading={isPending} onPress={submitForm} />
    </Sheet>
  );
}
