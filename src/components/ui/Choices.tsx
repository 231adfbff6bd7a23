import { Circle, CircleCheck, type LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Chip } from './Chip';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  disabled?: boolean;
}

interface ChoicesProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
}

/** One choice among a few, as full-width cards. */
export function ChoiceList<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Pressable
            key={choice.label}
            role="radio"
            aria-checked={isSelected}
            disabled={choice.disabled}
            onPress={() => onChange(choice.value)}
            className={`min-h-14 flex-row items-center gap-3 rounded-button border-[1.5px] bg-surface px-4 py-3 active:opacity-70 ${isSelected ? 'border-primary' : 'border-border'} ${choice.disabled ? 'opacity-50' : ''}`}
          >
            {choice.icon && <IconTile icon={choice.icon} />}
            <View className="flex-1">
              <Text variant="bodyStrong">{choice.label}</Text>
              {Boolean(choice.description) && (
                <Text variant="caption" color="foregroundMuted">
                  {choice.description}
                </Text>
              )}
            </View>
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'primary' : 'foregroundMuted'}
            />
          </Pressable>
        );
      })}
    </View>
  );
}

/** One choice among short labels, as wrapping chips. */
export function ChoiceChips<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {choices.map((choice) => (
        <Chip
          key={choice.label}
          label={choice.label}
          icon={choice.icon}
          disabled={choice.disabled}
          isSelected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
}

/** Switches between views of one screen. */
export function SegmentedControl<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  return (
    <View role="tablist" aria-label={label} className="flex-row rounded-button bg-surfaceMuted p-1">
      {choices.map((choice) => (
        <Pressable
          key={choice.label}
          role="tab"
          aria-selected={choice.value === value}
          onPress={() => onChange(choice.value)}
          className={`min-h-11 flex-1 items-center justify-center rounded-xl px-2 active:opacity-70 ${choice.value === value ? 'bg-surface' : ''}`}
        >
          <Text
            variant="captionStrong"
            color={choice.value === value ? 'foreground' : 'foregroundMuted'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {choice.label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}
