import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { ConfirmSheet } from './ConfirmSheet';

interface UnsavedChangesGuardProps {
  isDirty: boolean;
  /** Leaves the screen without a confirmation when it becomes true. */
  isSaved: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  dismissLabel: string;
}

/** Asks for confirmation before a form's screen is left with unsaved changes. */
export function UnsavedChangesGuard({
  isDirty,
  isSaved,
  ...texts
}: UnsavedChangesGuardProps): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      {...texts}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
