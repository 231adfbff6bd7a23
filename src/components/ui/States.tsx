import { CloudOff, type LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '../../themes/theme';
import { getErrorMessage } from '../../utils/errorMessage';
import { Button, type ActionProps } from './Button';
import { IconTile } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';

function RouteIllustration(): ReactElement {
  const colors = useColors();
  return (
    <Svg width={180} height={128} viewBox="0 0 180 128">
      <Rect width={180} height={128} rx={24} fill={colors.primaryMuted} />
      <Path
        d="M52 96h34q18 0 18-18V52q0-18 18-18h8"
        fill="none"
        stroke={colors.primary}
        strokeWidth={5}
        strokeLinecap="round"
        strokeDasharray="1 11"
      />
      <Circle cx={38} cy={96} r={9} fill={colors.surface} stroke={colors.primary} strokeWidth={6} />
      <Rect x={131} y={23} width={22} height={22} rx={7} fill={colors.accent} />
    </Svg>
  );
}

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the route illustration. */
  icon?: LucideIcon;
  tone?: Tone;
  action?: ActionProps;
}

export function EmptyState({ title, message, icon, tone, action }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-stack px-6 py-8">
      {icon ? <IconTile icon={icon} tone={tone} size={88} /> : <RouteIllustration />}
      <View className="gap-2">
        <Text variant="heading" className="text-center">
          {title}
        </Text>
        <Text color="foregroundMuted" className="text-center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} className="px-7" />}
    </View>
  );
}

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): unknown;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** Placeholder blocks, one for each height. */
export function Skeleton({ heights = [112, 112, 112] }: { heights?: number[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-stack">
      {heights.map((height, index) => (
        <View
          key={index}
          className="rounded-card bg-surfaceMuted"
          style={{ height, opacity: 1 - index * 0.15 }}
        />
      ))}
    </View>
  );
}
