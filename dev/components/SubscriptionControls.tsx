import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChoiceChips } from '../../src/components/ui/Choices';
import { Text } from '../../src/components/ui/Text';
import { useAsyncAction } from '../../src/hooks/useAsyncAction';
import { useSessionStore } from '../../src/store/session';
import {
  FAKE_SUBSCRIPTION_STATES,
  setFakeSubscriptionState,
  useFakeSubscriptionStore,
} from '../FakeSubscriptionService';

/** Sets the state of `FakeSubscriptionService`. Renders nothing unless a driver is signed in. */
export function SubscriptionControls(): ReactElement | null {
  const isDriver = useSessionStore(({ account }) => Boolean(account?.driver));
  const { state } = useFakeSubscriptionStore();
  const { run } = useAsyncAction(setFakeSubscriptionState);
  if (!isDriver) return null;
  return (
    <View className="gap-2">
      <Text variant="label">Subscription</Text>
      <ChoiceChips
        label="Subscription"
        choices={FAKE_SUBSCRIPTION_STATES.map((value) => ({ value, label: value }))}
        value={state}
        onChange={run}
      />
    </View>
  );
}
