import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';

import { styles } from './style';

interface PeriodSelectorProps {
  title: string;
  unit: 'day' | 'week' | 'month' | 'year';
  onStep: (direction: -1 | 1) => void;
  isNextDisabled?: boolean;
}

export function PeriodSelector({ title, unit, onStep, isNextDisabled }: PeriodSelectorProps) {
  return (
    <Row>
      <IconButton
        isPlain
        icon="chevron-back"
        label={`Previous ${unit}`}
        onPress={() => onStep(-1)}
      />
      <Text
        role="heading"
        aria-live="polite"
        variant="heading"
        maxFontSizeMultiplier={1.5}
        isCentered
        style={styles.title}
      >
        {title}
      </Text>
      <IconButton
        isPlain
        icon="chevron-forward"
        label={`Next ${unit}`}
        disabled={isNextDisabled}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}
