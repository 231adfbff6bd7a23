import { Wrench } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { BottomSheet } from '../../src/components/ui/BottomSheet';
import { Icon } from '../../src/components/ui/Icon';
import { Text } from '../../src/components/ui/Text';
import { useServices } from '../../src/services/AppServices';
import { useSessionStore } from '../../src/store/session';
import { FakeLocationService } from '../FakeLocationService';
import { LocationControls } from './LocationControls';
import { SimulationControls } from './SimulationControls';
import { SubscriptionControls } from './SubscriptionControls';
import { TestLogins } from './TestLogins';

/** A tab on the left edge of every screen that opens the test logins and the stand-ins' controls. */
export function DevMenu(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const role = useSessionStore((state) => state.account?.role);
  const isLocationSimulated = useServices().location === FakeLocationService;
  const closeMenu = (): void => setIsOpen(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Dev menu"
        onPress={() => setIsOpen(true)}
        className="absolute left-0 top-1/4 min-h-11 flex-row items-center gap-2 rounded-r-button bg-accent px-2.5 active:opacity-70"
      >
        <Icon icon={Wrench} size={18} color="onAccent" />
        {role === undefined && (
          <Text variant="captionStrong" color="onAccent">
            Test logins
          </Text>
        )}
      </Pressable>
      {isOpen && (
        <BottomSheet title="Dev menu" onClose={closeMenu}>
          {role && isLocationSimulated && <LocationControls onDone={closeMenu} />}
          {role && <SimulationControls onDone={closeMenu} />}
          {role === 'driver' && <SubscriptionControls />}
          <TestLogins onSignedIn={closeMenu} />
        </BottomSheet>
      )}
    </>
  );
}
