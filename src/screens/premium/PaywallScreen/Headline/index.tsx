import { View } from 'react-native';

import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';

import { styles } from './style';

interface HeadlineProps {
  title: string;
  subtitle: string;
  hasIcon?: boolean;
}

export function Headline({ title, subtitle, hasIcon = true }: HeadlineProps) {
  return (
    <View style={styles.headline}>
      {hasIcon && (
        <View style={styles.icon}>
          <IconTile icon="sparkles" size={56} />
        </View>
      )}
      <Text role="heading" variant="title" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {subtitle}
      </Text>
    </View>
  );
}
