import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { recommendationSchema, type RecommendationValues } from '@/lib/forms/recommendation-schema';

interface RecommendationDraftProviderProps {
  children: ReactNode;
}

/** Holds the draft above the sheet and the page layout, which unmount on close and on rotation. */
export function RecommendationDraftProvider({
  children,
}: RecommendationDraftProviderProps): ReactElement {
  const form = useForm<RecommendationValues>({
    resolver: zodResolver(recommendationSchema),
    defaultValues: { friendIds: [], note: '' },
  });
  return <FormProvider {...form}>{children}</FormProvider>;
}
