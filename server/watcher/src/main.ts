import 'virtual:tokens.css';
import './page.css';
import './map.css';
import { getElement } from './elements.js';
import { detectLanguage } from './messages.js';
import { pollTrip, type WatchState } from './polling.js';
import { renderSheet } from './sheet.js';
import { createTripMap } from './tripMap.js';

const AGE_REFRESH_INTERVAL_MS = 1000;

/** Ignores punctuation that a messaging app left after the link. */
const token = location.hash.match(/[0-9a-f]{32}/i)?.[0].toLowerCase() ?? '';
const tripMap = createTripMap();
let language = detectLanguage();
let state: WatchState = {};

getElement('language').onclick = () => {
  language = language === 'es' ? 'en' : 'es';
  renderSheet(state, language);
};
// Opening a second link in this tab changes only the fragment.
addEventListener('hashchange', () => location.reload());
setInterval(() => renderSheet(state, language), AGE_REFRESH_INTERVAL_MS);

renderSheet(state, language);
void pollTrip(token, (newState) => {
  state = newState;
  renderSheet(state, language);
  tripMap.show(state.latest?.trip.live ?? null);
  // The fonts outweigh the page, so they load after the status. System fonts serve until then.
  import('./fonts.js').catch(() => undefined);
});
