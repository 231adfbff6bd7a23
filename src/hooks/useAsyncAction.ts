import { useEffect, useRef, useState } from 'react';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { getErrorMessage } from '../utils/errorMessage';

let lastToast: { params: ToastShowParams; hidesAt: number } | null = null;

export function showToast(
  message: string,
  type: 'success' | 'error' | 'message' = 'success',
): void {
  const params = { type, text1: message, visibilityTime: type === 'error' ? 5000 : 3000 };
  lastToast = { params, hidesAt: Date.now() + params.visibilityTime };
  Toast.show(params);
}

/** For a modal with its own `ToastHost`: on unmount, moves its visible toast to the app's host. */
export function useToastTransfer(): void {
  useEffect(() => {
    const toastBeforeMount = lastToast;
    return () => {
      if (!lastToast || lastToast === toastBeforeMount) return;
      const remainingMs = lastToast.hidesAt - Date.now();
      if (remainingMs > 0) Toast.show({ ...lastToast.params, visibilityTime: remainingMs });
    };
  }, []);
}

interface AsyncAction<Arguments extends unknown[]> {
  run(...actionArguments: Arguments): Promise<void>;
  isRunning: boolean;
}

/** Runs `action` once at a time, and shows its failure as a toast. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => unknown,
): AsyncAction<Arguments> {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...actionArguments: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    try {
      const result = action(...actionArguments);
      if (!(result instanceof Promise)) return;
      isRunningRef.current = true;
      setIsRunning(true);
      await result;
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
