import { Image } from 'expo-image';
import { useServices } from '../../services/AppServices';
import { endSession } from '../../store/session';

/** Returns a function that erases the account from the phone: its stores, files and cached photos. */
export function useEndSession(): () => void {
  const { fileSharing } = useServices();
  return () => {
    endSession('chosen');
    fileSharing.deleteCachedFiles();
    void Image.clearMemoryCache();
  };
}
