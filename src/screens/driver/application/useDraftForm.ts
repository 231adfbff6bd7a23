import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { Application, ApplicationDetails } from '../../../api/applications';
import { updateDraft } from '../../../store/application';
import { useDraftDetails } from './useApplication';

/** A form over the application's details that stores every edit in the draft. */
export function useDraftForm(application: Application): UseFormReturn<ApplicationDetails> {
  const form = useForm<ApplicationDetails>({ defaultValues: useDraftDetails(application) });
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, values }) {
          // The other fields belong to other steps, which may have changed them since.
          updateDraft(Object.fromEntries(Object.entries(values).filter(([key]) => key === name)));
        },
      }),
    [subscribe],
  );
  return form;
}
