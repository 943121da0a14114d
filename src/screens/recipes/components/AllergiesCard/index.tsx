import { useNavigation } from '@react-navigation/native';

import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { palette } from '@/lib/theme/appearances';
import { useListAllergiesQuery } from '@/store/recipePreferences';

export function AllergiesCard({ disabled }: { disabled?: boolean }) {
  const navigation = useNavigation();
  const allergiesQuery = useListAllergiesQuery();
  return (
    <QueryView isInline query={allergiesQuery} skeleton={[64]}>
      {(allergies) => (
        <ListCard>
          <ListRow
            title="Allergies"
            subtitle={allergies.length > 0 ? allergies.join(', ') : 'None saved'}
            leading={<IconTile icon="medkit" color={palette.teal} />}
            hasChevron
            disabled={disabled}
            onPress={() => navigation.navigate('AllergyEditor')}
          />
        </ListCard>
      )}
    </QueryView>
  );
}
