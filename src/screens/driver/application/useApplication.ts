import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  getOwnApplication,
  type Application,
  type ApplicationDetails,
  type DocumentKind,
} from '../../../api/applications';
import { queryClient } from '../../../api/queryClient';
import { useApplicationStore } from '../../../store/application';
import { waitUntilHydrated } from '../../../store/persistence';

export const APPLICATION_QUERY_KEY = ['application'];

const EMPTY_DETAILS: ApplicationDetails = {
  make: '',
  model: '',
  color: '',
  plate: '',
  licenceNo: '',
};

/** Has data only once the stored draft is read too, so that a form never starts without it. */
export function useApplication(): UseQueryResult<Application> {
  return useQuery({
    queryKey: APPLICATION_QUERY_KEY,
    queryFn: () => waitUntilHydrated(useApplicationStore).then(getOwnApplication),
  });
}

/** The details that a submission would send now: the draft over what was submitted before. */
export function useDraftDetails(application: Application | undefined): ApplicationDetails {
  const draft = useApplicationStore((state) => state.draft);
  return { ...EMPTY_DETAILS, ...application?.submission?.details, ...draft };
}

/** The photo that a submission would send now. */
export function findDocumentUrl(application: Application, kind: DocumentKind): string | undefined {
  return [...application.draftDocuments, ...application.documents].find(
    (document) => document.kind === kind,
  )?.url;
}

/** Stores a write's response, after dropping any read that began before it. */
export async function setApplication(application: Application): Promise<void> {
  await queryClient.cancelQueries({ queryKey: APPLICATION_QUERY_KEY });
  queryClient.setQueryData(APPLICATION_QUERY_KEY, application);
}
