import {
  buildGroceryList,
  deleteGroceryItem,
  deleteGroceryList,
  getGroceryList,
  getGroceryPlan,
  saveGroceryItem,
  setGroceryItemChecked,
} from '@/lib/database/repositories/groceries';
import type { DateRange } from '@/lib/domain/dates';
import type { GroceryBuild, GroceryItemDraft } from '@/lib/domain/groceries/groceryForms';
import type { GroceryItem } from '@/lib/domain/groceries/groceryList';

import { api, createQueryFn } from './api';

const groceriesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getGroceryList: build.query({
      queryFn: createQueryFn(({ database }) => getGroceryList(database)),
      providesTags: ['GroceryList'],
    }),
    getGroceryPlan: build.query({
      queryFn: createQueryFn(({ database }, range: DateRange) => getGroceryPlan(database, range)),
      providesTags: ['Meal'],
    }),
    buildGroceryList: build.mutation<{ itemCount: number }, GroceryBuild>({
      queryFn: createQueryFn(({ database, clock, createId }, options: GroceryBuild) =>
        buildGroceryList(
          database,
          { ...options, createdAt: clock.getNow().toISOString() },
          createId,
        ),
      ),
      invalidatesTags: ['GroceryList'],
    }),
    deleteGroceryList: build.mutation({
      queryFn: createQueryFn(({ database }) => deleteGroceryList(database)),
      invalidatesTags: ['GroceryList'],
    }),
    saveGroceryItem: build.mutation({
      queryFn: createQueryFn(({ database, createId }, item: GroceryItemDraft & { id?: string }) =>
        saveGroceryItem(database, { ...item, id: item.id ?? createId() }),
      ),
      invalidatesTags: ['GroceryList'],
    }),
    setGroceryItemChecked: build.mutation({
      queryFn: createQueryFn(({ database }, item: Pick<GroceryItem, 'id' | 'checked'>) =>
        setGroceryItemChecked(database, item),
      ),
      invalidatesTags: ['GroceryList'],
    }),
    deleteGroceryItem: build.mutation({
      queryFn: createQueryFn(({ database }, itemId: string) => deleteGroceryItem(database, itemId)),
      invalidatesTags: ['GroceryList'],
    }),
  }),
});

export const {
  useGetGroceryListQuery,
  useGetGroceryPlanQuery,
  useBuildGroceryListMutation,
  useDeleteGroceryListMutation,
  useSaveGroceryItemMutation,
  useSetGroceryItemCheckedMutation,
  useDeleteGroceryItemMutation,
} = groceriesApi;
