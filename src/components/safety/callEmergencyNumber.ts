import * as Linking from 'expo-linking';
import i18next from 'i18next';
import { showToast } from '../../hooks/useAsyncAction';

/** Opens the phone's dialer, which needs no data connection. */
export async function callEmergencyNumber(): Promise<void> {
  try {
    await Linking.openURL('tel:911');
  } catch {
    showToast(i18next.t('safety.sheet.callFailed'), 'error');
  }
}
