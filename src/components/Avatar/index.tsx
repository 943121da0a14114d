import { View } from 'react-native';

import { Text } from '@/components/Text';
import type { Person } from '@/lib/domain/people';
import { getPersonColor } from '@/lib/theme/appearances';

import { styles } from './style';

export function Avatar({ person, size = 30 }: { person: Person; size?: number }) {
  // Destructuring splits by code point, so a name that starts with an emoji stays intact.
  const [initial = ''] = person.name;
  const backgroundColor = getPersonColor(person.colorIndex);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="label"
        allowFontScaling={false}
        style={[styles.text, { fontSize: size * 0.4 }]}
      >
        {person.isSelf ? 'Me' : initial.toUpperCase()}
      </Text>
    </View>
  );
}
