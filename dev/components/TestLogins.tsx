import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { apiClient } from '../../src/api/client';
import type { ResponseBody, Schemas } from '../../src/api/types';
import { Avatar } from '../../src/components/ui/Avatar';
import { RowGroup } from '../../src/components/ui/Card';
import { QueryContent } from '../../src/components/ui/QueryContent';
import { ListRow } from '../../src/components/ui/Rows';
import { Text } from '../../src/components/ui/Text';
import { endSession, startSession } from '../../src/store/session';
import { joinParts } from '../../src/utils/format';

interface TestLogin {
  name: string;
  role: Schemas['Role'];
  phone: string;
  applicationStatus?: Schemas['ApplicationStatus'];
  isSubscribed?: boolean;
}

function describeLogin({ role, applicationStatus, isSubscribed }: TestLogin): string {
  return joinParts(
    role,
    applicationStatus
      ? `application ${applicationStatus}`
      : isSubscribed === false && 'no subscription',
  );
}

export function TestLogins({ onSignedIn }: { onSignedIn(): void }): ReactElement {
  const query = useQuery({
    queryKey: ['testLogins'],
    queryFn: async () => (await apiClient.get<TestLogin[]>('/dev/logins')).data,
  });

  async function signInAs(login: TestLogin): Promise<void> {
    const { data: session } = await apiClient.post<ResponseBody<'verifyCode'>>(
      '/dev/sign-in',
      login,
    );
    endSession('chosen');
    // Lets the previous account's screens unmount before the next account's mount.
    await new Promise((resolve) => setTimeout(resolve));
    startSession(session);
    onSignedIn();
  }

  return (
    <>
      <Text variant="label">Test logins</Text>
      <QueryContent query={query}>
        {(logins) => (
          <RowGroup>
            {logins.map((login) => (
              <ListRow
                key={login.phone}
                title={login.name}
                subtitle={describeLogin(login)}
                leading={<Avatar name={login.name} size={40} />}
                onPress={() => signInAs(login)}
              />
            ))}
          </RowGroup>
        )}
      </QueryContent>
    </>
  );
}
