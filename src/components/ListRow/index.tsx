import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import type { ColorName } from '@/lib/theme';

import { styles } from './style';

// A 200-character note would otherwise fill the screen. The row's editor shows all of it.
const MAX_TITLE_LINE_COUNT = 4;

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  subtitleColor?: ColorName;
  /** An amount or a setting's value. It moves below the title when both do not fit. */
  value?: string;
  valueColor?: ColorName;
  /** Decoration inside the pressable area, such as an `IconTile`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A separate control after the pressable area, such as a switch or a button. */
  control?: ReactNode;
  hasChevron?: boolean;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  subtitleColor = 'textSecondary',
  value,
  valueColor,
  leading,
  trailing,
  control,
  hasChevron,
  ...touchableProps
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <View style={styles.textAndValue}>
        <View style={styles.text}>
          <Text variant="rowTitle" color={titleColor} numberOfLines={MAX_TITLE_LINE_COUNT}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color={subtitleColor}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value !== undefined && (
          <Text variant="rowTitle" color={valueColor} isTabular style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );

  return (
    <View style={styles.row}>
      {touchableProps.onPress ? (
        <Touchable
          aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
          style={styles.content}
          {...touchableProps}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}
