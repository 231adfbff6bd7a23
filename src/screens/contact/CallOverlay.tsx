import i18next from 'i18next';
import { useEffect, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { CallBar } from '../../components/contact/CallBar';
import { useServices } from '../../services/AppServices';
import type { NotificationService } from '../../services/NotificationService';
import { dismissCall, listenForCalls } from '../../store/call/callActions';
import { useCallStore, type Call, type CallEndReason } from '../../store/call/callState';
import { CallView } from './CallView';

const NOTIFICATION_ID = 'call';

/** Endings that need no decision leave the screen by themselves. */
const DISMISS_DELAYS_MS: Partial<Record<CallEndReason, number>> = {
  hung_up: 2000,
  trip_ended: 4000,
};

function getCounterpartName(call: Call): string {
  return call.counterpart.firstName ?? i18next.t('trips.deletedPerson');
}

/** Announces an incoming or missed call while another app, such as the driver's navigation, is in front. */
function updateNotification(notifications: NotificationService, call: Call | null): void {
  const isAnnounced = call?.phase === 'incoming' || call?.endReason === 'missed';
  if (!isAnnounced || AppState.currentState !== 'background') {
    return void notifications.dismiss(NOTIFICATION_ID);
  }
  void notifications.show({
    id: NOTIFICATION_ID,
    title: getCounterpartName(call),
    body: i18next.t(
      call.endReason ? 'contact.call.endTitles.missed' : 'contact.call.phases.incoming',
    ),
  });
}

/** Receives calls, and shows the current one above every screen. */
export function CallOverlay(): ReactElement | null {
  const { voice, notifications } = useServices();
  const call = useCallStore((state) => state.call);
  const dismissDelayMs = call?.endReason ? DISMISS_DELAYS_MS[call.endReason] : undefined;

  useEffect(() => listenForCalls(voice), [voice]);
  useEffect(
    () =>
      useCallStore.subscribe((state, previousState) => {
        if (state.call?.phase !== previousState.call?.phase) {
          updateNotification(notifications, state.call);
        }
      }),
    [notifications],
  );
  useEffect(() => {
    if (dismissDelayMs === undefined) return;
    const timer = setTimeout(dismissCall, dismissDelayMs);
    return () => clearTimeout(timer);
  }, [dismissDelayMs]);

  if (!call) return null;
  const name = getCounterpartName(call);
  return call.isMinimized ? (
    <CallBar call={call} name={name} />
  ) : (
    <CallView call={call} name={name} />
  );
}
