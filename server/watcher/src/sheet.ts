import { RULES } from '../../src/config/rules.js';
import type { LiveSharedTrip, SharedTrip } from '../../src/schemas/sharing.js';
import { getElement, setText, setVisible } from './elements.js';
import { MESSAGES, type Language, type Messages } from './messages.js';
import type { WatchState } from './polling.js';

interface Status {
  title: string;
  subtitle?: string;
  notice?: string;
  etaMinutes?: number;
  /** Replaces the map. */
  icon?: 'flag' | 'link' | 'route';
}

function formatAge(seconds: number): string {
  return seconds < 60 ? `${seconds} s` : `${Math.floor(seconds / 60)} min`;
}

function describeEnding({ status, endedAt }: SharedTrip, language: Language): string {
  const messages = MESSAGES[language];
  if (status === 'no_driver') return messages.noDriver;
  if (status !== 'completed' || !endedAt) return messages.cancelled;
  const timeFormat = { hour: 'numeric', minute: '2-digit', hour12: true } as const;
  return messages.completedAt(new Date(endedAt).toLocaleTimeString(language, timeFormat));
}

function describePosition(
  { position }: LiveSharedTrip,
  receivedAt: number,
  messages: Messages,
): Omit<Status, 'title'> {
  if (!position) return { subtitle: messages.awaitingPosition };
  const ageSeconds = position.ageSeconds + Math.floor((Date.now() - receivedAt) / 1000);
  const subtitle = messages.updated(formatAge(ageSeconds));
  const isDelayed = ageSeconds >= RULES.locationDelaySeconds;
  const etaMinutes =
    isDelayed || position.etaSeconds === null
      ? undefined
      : Math.max(1, Math.round(position.etaSeconds / 60));
  if (position.source === 'passenger') {
    return { subtitle, etaMinutes, notice: messages.passengerPosition };
  }
  return { subtitle, etaMinutes, notice: isDelayed ? messages.driverDelayed : undefined };
}

function describeState({ latest, refusal, isUnreachable }: WatchState, language: Language): Status {
  const messages = MESSAGES[language];
  if (refusal === 'expired') {
    return { title: messages.ended, subtitle: messages.expired, icon: 'flag' };
  }
  if (refusal) {
    return { title: messages[refusal], subtitle: messages[`${refusal}Hint`], icon: 'link' };
  }
  if (!latest) {
    return isUnreachable
      ? { title: messages.unreachable, subtitle: messages.retrying, icon: 'link' }
      : { title: messages.loading, icon: 'route' };
  }
  const { status, live } = latest.trip;
  if (!live) {
    return { title: messages.ended, subtitle: describeEnding(latest.trip, language), icon: 'flag' };
  }
  const driverName = live.driver?.firstName ?? messages.unnamedDriver;
  const hasDriver = status === 'accepted' || status === 'arrived' || status === 'in_progress';
  return {
    title: messages[hasDriver ? status : 'requested'](driverName),
    ...describePosition(live, latest.receivedAt, messages),
    ...(isUnreachable && { notice: messages.offline }),
  };
}

function renderDriver(live: LiveSharedTrip | null, messages: Messages): void {
  const { driver, vehicle } = live ?? {};
  setVisible('driver', Boolean(driver && vehicle));
  setText('driver-initial', [...(driver?.firstName ?? '')][0]);
  setText('driver-name', driver?.firstName);
  setVisible('rating', Boolean(driver?.ratingAverage));
  setText('rating-average', driver?.ratingAverage?.toFixed(2));
  setText('vehicle', vehicle && `${vehicle.make} ${vehicle.model} ${vehicle.color.toLowerCase()}`);
  setText('plate', vehicle?.plate);
  getElement('plate').title = vehicle ? messages.plate(vehicle.plate) : '';
}

/** Writes every text of the page. */
export function renderSheet(state: WatchState, language: Language): void {
  const messages = MESSAGES[language];
  const live = state.latest?.trip.live ?? null;
  const { title, subtitle, notice, etaMinutes, icon } = describeState(state, language);
  document.documentElement.lang = language;
  document.title = `${title} · Parejo`;
  setText('language', messages.otherLanguageName);
  setText('label', live && !state.isUnreachable ? messages.liveLabel : messages.label);
  setText('title', title);
  setText('subtitle', subtitle);
  setText('notice', notice);
  setVisible('eta', etaMinutes !== undefined);
  setText('eta-minutes', etaMinutes?.toString());
  getElement('eta').setAttribute('aria-label', etaMinutes ? messages.eta(etaMinutes) : '');
  setVisible('skeleton', icon === 'route');
  setVisible('illustration', icon !== undefined);
  getElement('illustration').dataset.icon = icon;
  getElement('overlay').setAttribute('aria-label', messages.map);
  getElement('recenter').textContent = messages.recenter;
  renderDriver(live, messages);
}
