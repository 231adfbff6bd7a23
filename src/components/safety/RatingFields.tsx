import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../../api/ApiError';
import { RULES } from '../../api/generated/rules';
import { queryClient } from '../../api/queryClient';
import { rateTrip } from '../../api/ratings';
import { showToast } from '../../hooks/useAsyncAction';
import type { ActionProps } from '../ui/Button';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { StarInput } from './Stars';

interface RatingForm {
  stars: number;
  comment: string;
  setStars(stars: number): void;
  setComment(comment: string): void;
  submitAction: ActionProps;
}

export function useRatingForm(tripId: string, onRated?: () => void): RatingForm {
  const { t } = useTranslation();
  const [stars, setStars] = useState(0);
  const [comment, setComment] = useState('');

  async function submitRating(): Promise<void> {
    try {
      queryClient.setQueryData(
        ['trips', 'ratings', tripId],
        await rateTrip(tripId, { stars, comment }),
      );
    } catch (error) {
      // A send that timed out may have been saved, and then its retry is refused.
      if (!hasErrorCode(error, 'already_rated')) throw error;
      await queryClient.invalidateQueries({ queryKey: ['trips', 'ratings', tripId] });
    }
    showToast(t('safety.rating.sent'));
    onRated?.();
  }

  return {
    stars,
    comment,
    setStars,
    setComment,
    submitAction: {
      label: t('safety.rating.submit'),
      disabled: stars === 0,
      requiresConnection: true,
      onPress: submitRating,
    },
  };
}

export function RatingFields({ label, form }: { label: string; form: RatingForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <StarInput label={label} value={form.stars} onChange={form.setStars} />
      {form.stars === 1 && (
        <Text variant="caption" color="foregroundMuted" className="text-center">
          {t('safety.neverMatchedAgain')}
        </Text>
      )}
      <TextField
        label={t('safety.rating.comment')}
        placeholder={t('safety.rating.comment')}
        hidesLabel
        multiline
        maxLength={RULES.maxRatingCommentLength}
        value={form.comment}
        onChangeText={form.setComment}
      />
    </>
  );
}
