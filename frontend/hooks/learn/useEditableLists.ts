import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { LEARN_QUERY_KEY } from './useLearnContent';
import {
  type EditableCatalogueItem,
  type EditableItem,
  type ItemOrder,
  listEditableCourses,
  listEditableGuides,
  listEditableLessons,
  reorderCourses,
  reorderGuides,
  reorderLessons,
} from '../../api/generated';
import { playSelectionHaptic } from '../../services/feedback';
import { useErrorToast } from '../shared/useErrorToast';

export type EditableListItem = EditableItem | EditableCatalogueItem;
export type EditableList = {
  query: UseQueryResult<EditableListItem[]>;
  moveItem: (index: number, targetIndex: number) => void;
};

/** A move shows at once. Moves are sent in turn, and the list is fetched again after the last one. */
function useEditableList(
  name: string,
  fetchItems: () => Promise<{ data: EditableListItem[] }>,
  saveOrder: (body: ItemOrder) => Promise<unknown>,
): EditableList {
  const queryClient = useQueryClient();
  const showErrorToast = useErrorToast();
  const queryKey = [LEARN_QUERY_KEY, 'editableList', name];
  const query = useQuery({ queryKey, queryFn: async () => (await fetchItems()).data });
  const reordering = useMutation({
    mutationKey: queryKey,
    scope: { id: name },
    mutationFn: saveOrder,
    onError: (error) => showErrorToast(error),
    onSettled: () => {
      const isLastMove = queryClient.isMutating({ mutationKey: queryKey }) === 1;
      if (isLastMove) void queryClient.invalidateQueries({ queryKey: [LEARN_QUERY_KEY] });
    },
  });

  function moveItem(index: number, targetIndex: number): void {
    const items = [...(query.data ?? [])];
    items.splice(targetIndex, 0, ...items.splice(index, 1));
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, items);
    playSelectionHaptic();
    reordering.mutate({ ids: items.map((item) => item.id) });
  }

  return { query, moveItem };
}

export function useEditableCourses(): EditableList {
  return useEditableList(
    'courses',
    () => listEditableCourses(),
    (body) => reorderCourses({ body }),
  );
}

export function useEditableGuides(): EditableList {
  return useEditableList(
    'guides',
    () => listEditableGuides(),
    (body) => reorderGuides({ body }),
  );
}

export function useEditableLessons(courseId: string): EditableList {
  const path = { course_id: courseId };
  return useEditableList(
    `lessons:${courseId}`,
    () => listEditableLessons({ path }),
    (body) => reorderLessons({ path, body }),
  );
}
