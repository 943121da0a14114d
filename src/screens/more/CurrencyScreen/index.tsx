import { useState } from 'react';

import { CheckMark } from '@/components/CheckMark';
import { EmptyState } from '@/components/EmptyState';
import { FieldMessage } from '@/components/Field';
import { GroupedList } from '@/components/GroupedList';
import { StackHeader } from '@/components/Header';
import { Column } from '@/components/Layout';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { useInlineAction } from '@/hooks/useInlineAction';
import { useSettings } from '@/hooks/useSettings';
import { searchCurrencies, type Currency } from '@/lib/domain/money/currencies';
import type { StackScreenProps } from '@/navigation/rootStack';
import { useChangeCurrencyMutation } from '@/store/settings';

export function CurrencyScreen({ navigation }: StackScreenProps<'Currency'>) {
  const { currency: currentCode, onboarded } = useSettings();
  const [changeCurrency] = useChangeCurrencyMutation();
  const [query, setQuery] = useState('');
  const selecting = useInlineAction(async ({ code }: Currency) => {
    await changeCurrency(code).unwrap();
    if (navigation.isFocused()) navigation.goBack();
  });

  const matches = searchCurrencies(query);
  const groups = [
    { key: 'current', items: matches.filter(({ code }) => code === currentCode) },
    { key: 'other', items: matches.filter(({ code }) => code !== currentCode) },
  ];

  return (
    <Screen header={<StackHeader title="Currency" />}>
      <GroupedList
        groups={groups}
        getItemKey={({ code }) => code}
        ListHeaderComponent={
          <Column gap="sm">
            <SearchField label="Search currencies" value={query} onChangeText={setQuery} />
            {onboarded && <FieldMessage hint="Amounts are relabeled, not converted." />}
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search-outline"
            title="No currency found"
            message="Try its name or its three-letter code, like “euro” or “EUR”."
          />
        }
        renderItem={(currency) => (
          <ListRow
            role="radio"
            aria-checked={currency.code === currentCode}
            title={currency.name}
            subtitle={currency.code}
            trailing={<CheckMark isChecked={currency.code === currentCode} />}
            onPress={() => void selecting.run(currency)}
          />
        )}
      />
    </Screen>
  );
}
