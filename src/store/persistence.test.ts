import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSettingsStore } from './settings';

test('finishes hydration when the stored value is not JSON', async () => {
  await AsyncStorage.setItem('parejo.settings', '{"state":{"langu');

  await useSettingsStore.persist.rehydrate();

  expect(useSettingsStore.persist.hasHydrated()).toBe(true);
});

test('finishes hydration when storage cannot be read', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));

  await useSettingsStore.persist.rehydrate();

  expect(useSettingsStore.persist.hasHydrated()).toBe(true);
});
