import { ChevronRight, type LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { usePressAction } from './Button';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  /** What screen readers say for a pressable row, when title and subtitle are not enough. */
  label?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  onPress?(): unknown;
  requiresConnection?: boolean;
}

export function ListRow({
  title,
  subtitle,
  label,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  requiresConnection,
}: ListRowProps): ReactElement {
  const { isRunning, isDisabled, pressableProps } = usePressAction({
    label: label ?? (subtitle ? `${title}, ${subtitle}` : title),
    onPress: () => onPress?.(),
    requiresConnection,
  });
  const content = (
    <View className="min-h-14 flex-row items-center gap-3 py-2.5">
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <View className="flex-1">
        <Text
          variant="bodyStrong"
          color={tone === 'danger' ? 'danger' : 'foreground'}
          numberOfLines={2}
        >
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="foregroundMuted" numberOfLines={3}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined && onPress ? <Icon icon={ChevronRight} size={20} /> : trailing}
    </View>
  );
  if (!onPress) return content;
  return (
    <Pressable
      {...pressableProps}
      className={`active:opacity-60 ${isDisabled || isRunning ? 'opacity-40' : ''}`}
    >
      {content}
    </Pressable>
  );
}

/** A label with its figure, for use inside a `RowGroup`. */
export function DetailRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible className="min-h-12 flex-row items-center justify-between gap-3 py-2">
      <Text className="shrink">{label}</Text>
      <Text variant="figure" className="shrink text-right">
        {value}
      </Text>
    </View>
  );
}
