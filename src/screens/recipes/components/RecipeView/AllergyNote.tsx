import { Icon } from '@/components/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { formatAllergyWarning, type AllergyMatch } from '@/lib/domain/recipes/allergyMatches';

import { useStyles } from './style';

export function AllergyNote({ matches }: { matches: AllergyMatch[] }) {
  const styles = useStyles();
  if (matches.length === 0) return null;
  return (
    <Row gap="xs">
      <Icon name="warning" size={14} color="danger" />
      <Text variant="caption" color="danger" style={styles.flexible}>
        {formatAllergyWarning(matches)}
      </Text>
    </Row>
  );
}
