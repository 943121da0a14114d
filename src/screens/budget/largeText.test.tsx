import { screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { CATEGORY_IDS } from '@/lib/domain/categories';
import { renderApp } from '@test/renderApp';

import { styles as billStyles } from './BillSections/style';

// The browser preview always reports a fontScale of 1, so no scene shows these layouts.
function setFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

it.each([
  [1, 'inlineButton'],
  [2, 'stackedButton'],
] as const)('at fontScale %d, gives Mark paid the %s style', async (fontScale, styleName) => {
  setFontScale(fontScale);

  await renderApp({ household: 'typical', route: ['Bills'] });

  expect(await screen.findByLabelText('Mark Rent as paid')).toHaveStyle(billStyles[styleName]);
});

it('widens every cap’s field with fontScale', async () => {
  setFontScale(2);

  await renderApp({ subscription: 'yearly', route: ['CategoryCaps', { month: '2027-01' }] });

  const wideViews = screen.root.findAll(
    ({ props }) => StyleSheet.flatten(props.style)?.flexBasis === 2 * 116,
    { deep: false },
  );
  expect(wideViews).toHaveLength(CATEGORY_IDS.length);
});
