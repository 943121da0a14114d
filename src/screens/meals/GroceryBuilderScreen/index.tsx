import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { Controller, useController } from 'react-hook-form';

import { ListCard } from '@/components/Card';
import { EditorLoader } from '@/components/EditorLoader';
import { EditorScreen } from '@/components/EditorScreen';
import { SwitchRow } from '@/components/SwitchRow';
import { useToday } from '@/hooks/useClock';
import { useEditor } from '@/hooks/useEditor';
import { getRangeErrorMessage, groceryBuildSchema } from '@/lib/domain/groceries/groceryForms';
import { listRangePresets, type GroceryList } from '@/lib/domain/groceries/groceryList';
import type { StackScreenProps } from '@/navigation/rootStack';
import { useBuildGroceryListMutation, useGetGroceryListQuery } from '@/store/groceries';

import { PlanPreview } from './PlanPreview';
import { RangeFields } from './RangeFields';

const TITLE = 'Meals to shop for';

function BuilderForm({ list }: { list: GroceryList | null }) {
  const navigation = useNavigation<StackScreenProps<'GroceryBuilder'>['navigation']>();
  const today = useToday();
  const [buildGroceryList] = useBuildGroceryListMutation();
  const hasItemsRef = useRef(false);
  const isListCurrent = list !== null && list.toDate >= today;

  const editor = useEditor({
    schema: groceryBuildSchema,
    defaultValues: {
      range: isListCurrent
        ? { fromDate: list.fromDate, toDate: list.toDate }
        : listRangePresets(today)[0].range,
      startsFresh: false,
    },
    async save(options) {
      hasItemsRef.current = (await buildGroceryList(options).unwrap()).itemCount > 0;
    },
    onSaved: () => navigation.popTo('GroceryList', { shouldEstimatePrices: hasItemsRef.current }),
  });
  const { control } = editor.form;
  const { value: range, onChange } = useController({ control, name: 'range' }).field;
  const rangeErrorMessage = getRangeErrorMessage(range);

  return (
    <EditorScreen title={TITLE} editor={editor} saveLabel={list ? 'Rebuild list' : 'Build list'}>
      <RangeFields value={range} onChange={onChange} errorMessage={rangeErrorMessage} />
      {list && (
        <Controller
          control={control}
          name="startsFresh"
          render={({ field }) => (
            <ListCard>
              <SwitchRow
                title="Start fresh"
                subtitle="Clears check marks and added items"
                isOn={field.value}
                onChange={field.onChange}
              />
            </ListCard>
          )}
        />
      )}
      {!rangeErrorMessage && <PlanPreview range={range} />}
    </EditorScreen>
  );
}

export function GroceryBuilderScreen() {
  const listQuery = useGetGroceryListQuery();
  return (
    <EditorLoader title={TITLE} query={listQuery}>
      {(list) => <BuilderForm list={list} />}
    </EditorLoader>
  );
}
