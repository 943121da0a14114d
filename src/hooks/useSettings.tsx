import { createContext, useMemo, type ReactNode } from 'react';

import { createDateFormatter, type DateFormatter } from '@/lib/domain/dateFormatter';
import type { Locale } from '@/lib/domain/locale';
import { createMoneyFormatter, type MoneyFormatter } from '@/lib/domain/money/moneyFormatter';
import type { AppSettings } from '@/store/settings';

import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';

interface Formatting {
  locale: Locale;
  money: MoneyFormatter;
  dates: DateFormatter;
}

const SettingsContext = createContext<AppSettings | null>(null);
const FormattingContext = createContext<Formatting | null>(null);

interface SettingsProviderProps {
  settings: AppSettings;
  children: ReactNode;
}

export function SettingsProvider({ settings, children }: SettingsProviderProps) {
  const { getLocale } = useServices();
  const { currency, amountFractionDigits: fractionDigits } = settings;
  const formatting = useMemo(() => {
    const locale = getLocale();
    return {
      locale,
      money: createMoneyFormatter(currency, { locale: locale.languageTag, fractionDigits }),
      dates: createDateFormatter(locale),
    };
  }, [getLocale, currency, fractionDigits]);

  return (
    <SettingsContext value={settings}>
      <FormattingContext value={formatting}>{children}</FormattingContext>
    </SettingsContext>
  );
}

export function useSettings(): AppSettings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

export function useLocale(): Locale {
  return useRequiredContext(FormattingContext, 'FormattingContext').locale;
}

export function useMoney(): MoneyFormatter {
  return useRequiredContext(FormattingContext, 'FormattingContext').money;
}

export function useDateFormatter(): DateFormatter {
  return useRequiredContext(FormattingContext, 'FormattingContext').dates;
}
